import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { FailureNotice } from '../../../components/FailureNotice';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { useCommand } from '../../../hooks/useCommand';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/slices/dataSlice';
import { selectNotificationPermission } from '../../../redux/slices/deviceSlice';
import { changeSettings } from '../../../redux/thunks/commands';
import { SwitchIndicator } from './SwitchIndicator';

/** The whole row is the control, because the switch alone is under 44 pt high. */
export function WarningsRow() {
  const { runCommand, failure } = useCommand();
  const { warningsEnabled } = useAppSelector(selectSettings);
  const canNotify = useAppSelector(selectNotificationPermission) === 'granted';
  const description =
    warningsEnabled && !canNotify
      ? 'Needs notifications'
      : 'Shortly before each pause';

  return (
    <>
      <Touchable
        role="switch"
        aria-label={`Warnings, ${description}`}
        aria-checked={warningsEnabled}
        onPress={() =>
          runCommand(changeSettings({ warningsEnabled: !warningsEnabled }))
        }
      >
        <ListRow
          icon={AlarmClock}
          label="Warnings"
          description={description}
          accessory={<SwitchIndicator isOn={warningsEnabled} />}
        />
      </Touchable>
      <FailureNotice failure={failure} />
    </>
  );
}
