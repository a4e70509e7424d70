import { getStorageKey } from '../../src/services/storage/storageFormat';
import type { AuthorizationResult } from '../../src/types/screenTime';
import type { StoredKey } from '../../src/types/storedData';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import {
  ChoiceGroup,
  ControlGroup,
  PanelButton,
  SwitchRow,
  type Choice,
} from './controls';

const AUTHORIZATION_ERROR_CHOICES: Choice<AuthorizationResult | null>[] = [
  { value: null, label: 'None' },
  { value: 'networkError', label: 'Network' },
  { value: 'noPasscode', label: 'Passcode' },
  { value: 'restricted', label: 'Restricted' },
  { value: 'invalidAccount', label: 'Account' },
  { value: 'conflict', label: 'Conflict' },
  { value: 'unavailable', label: 'Unavailable' },
];

const STORED_KEY_CHOICES: Choice<StoredKey>[] = [
  { value: 'settings', label: 'Setup' },
  { value: 'dayRecords', label: 'Days' },
  { value: 'unlockWindows', label: 'Windows' },
  { value: 'streak', label: 'Streaks' },
  { value: 'eventLog', label: 'Log' },
];

const TRUNCATED_JSON = '{"schemaVersion":';

export function FaultsTab() {
  const simulator = useSimulator();
  const isStorageFull = useSimulatorState(({ phone }) => phone.isStorageFull);
  const isRegistrationFailing = useSimulatorState(
    ({ phone }) => phone.isRegistrationFailing,
  );
  const isMonitoring = useSimulatorState(({ phone }) => phone.isMonitoring);
  const authorizationError = useSimulatorState(
    ({ phone }) => phone.authorizationError,
  );

  function damageStoredKey(key: StoredKey) {
    const { store } = simulator.phone;
    store.update({
      storage: { ...store.state.storage, [getStorageKey(key)]: TRUNCATED_JSON },
    });
    simulator.restartApp();
  }

  return (
    <>
      <SwitchRow
        title="Storage full"
        hint="Every write fails."
        isOn={isStorageFull}
        testID="panel-storage-full"
        onChange={isOn => simulator.phone.store.update({ isStorageFull: isOn })}
      />
      <SwitchRow
        title="Registration failing"
        hint="iOS refuses to monitor a new selection or window."
        isOn={isRegistrationFailing}
        testID="panel-registration-failing"
        onChange={isOn =>
          simulator.phone.store.update({ isRegistrationFailing: isOn })
        }
      />
      <ControlGroup title="Drop the registration silently">
        <PanelButton
          label="Lose monitoring"
          disabled={!isMonitoring}
          testID="panel-lose-monitoring"
          onPress={() => simulator.phone.store.update({ isMonitoring: false })}
        />
      </ControlGroup>
      <ChoiceGroup
        title="Next authorization error"
        choices={AUTHORIZATION_ERROR_CHOICES}
        selectedValue={authorizationError}
        testIDPrefix="panel-authorization-error"
        onSelect={error =>
          simulator.phone.store.update({ authorizationError: error })
        }
      />
      <ControlGroup title="Damage a stored key and relaunch">
        {STORED_KEY_CHOICES.map(({ value, label }) => (
          <PanelButton
            key={value}
            label={label}
            testID={`panel-damage-${value}`}
            onPress={() => damageStoredKey(value)}
          />
        ))}
      </ControlGroup>
    </>
  );
}
