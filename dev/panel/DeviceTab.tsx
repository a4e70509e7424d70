import Settings from 'lucide-react-native/icons/settings';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { DeviceInfo } from '../../src/types/device';
import { PHONE_MODEL_IDS, PHONE_MODELS } from '../simulator/phoneModels';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { ChoiceGroup, ControlGroup, PanelButton, SwitchRow } from './controls';

const FIRST_WEEKDAY_CHOICES = [
  { value: 1, label: 'Monday' },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
];

const PHONE_MODEL_CHOICES = PHONE_MODEL_IDS.map(id => ({
  value: id,
  label: `${PHONE_MODELS[id].width} × ${PHONE_MODELS[id].height}`,
}));

export function DeviceTab({ hasFrame }: { hasFrame: boolean }) {
  const simulator = useSimulator();
  const deviceInfo = useSimulatorState(({ phone }) => phone.deviceInfo);
  const isAirplaneMode = useSimulatorState(({ phone }) => phone.isAirplaneMode);
  const isAuthorized = useSimulatorState(
    ({ phone }) => phone.authorizationStatus === 'approved',
  );
  const isClockRunning = useSimulatorState(state => state.isClockRunning);
  const phoneModelId = useSimulatorState(state => state.phoneModelId);

  /** On an iPhone the change is made in Settings, so the app sees it on returning to the foreground. */
  function changeDeviceInfo(changes: Partial<DeviceInfo>) {
    const { phone } = simulator;
    phone.store.update({ deviceInfo: { ...deviceInfo, ...changes } });
    if (phone.state.appState === 'active') {
      phone.backgroundApp();
      phone.launchApp();
    }
  }

  return (
    <>
      <SwitchRow
        title="Running clock"
        hint="Real time, counted in the chat app."
        isOn={isClockRunning}
        testID="panel-clock-running"
        onChange={isOn => simulator.update({ isClockRunning: isOn })}
      />
      <SwitchRow
        title="Airplane mode"
        hint="Requests and the first authorization fail."
        isOn={isAirplaneMode}
        testID="panel-airplane-mode"
        onChange={isOn =>
          simulator.phone.store.update({ isAirplaneMode: isOn })
        }
      />
      <SwitchRow
        title="24-hour time"
        hint="Otherwise times have AM and PM."
        isOn={deviceInfo.uses24HourClock}
        testID="panel-24-hour"
        onChange={uses24HourClock => changeDeviceInfo({ uses24HourClock })}
      />
      <ControlGroup title="Permissions">
        <PanelButton
          label="Revoke access"
          Icon={ShieldOff}
          disabled={!isAuthorized}
          testID="panel-revoke"
          onPress={() => simulator.phone.revokeAuthorization()}
        />
        <PanelButton
          label="Manage in iOS"
          Icon={Settings}
          testID="panel-open-settings"
          onPress={() => simulator.openSettings()}
        />
      </ControlGroup>
      <ChoiceGroup
        title="First weekday"
        choices={FIRST_WEEKDAY_CHOICES}
        selectedValue={deviceInfo.firstWeekday}
        testIDPrefix="panel-first-weekday"
        onSelect={firstWeekday => changeDeviceInfo({ firstWeekday })}
      />
      {hasFrame && (
        <ChoiceGroup
          title="Screen size"
          choices={PHONE_MODEL_CHOICES}
          selectedValue={phoneModelId}
          testIDPrefix="panel-size"
          onSelect={id => simulator.update({ phoneModelId: id })}
        />
      )}
    </>
  );
}
