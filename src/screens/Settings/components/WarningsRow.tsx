import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { StyleSheet, Switch, View } from 'react-native';
import { FailureNotice } from '../../../components/FailureNotice';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useCommand } from '../../../hooks/useCommand';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/slices/dataSlice';
import { selectNotificationPermission } from '../../../redux/slices/deviceSlice';
import { changePreferences } from '../../../redux/thunks/commands';

/** The whole row is the control, because the switch alone is under 44 pt high. */
export function WarningsRow() {
  const { palette } = useTheme();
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
          runCommand(changePreferences({ warningsEnabled: !warningsEnabled }))
        }
      >
        <ListRow
          icon={AlarmClock}
          label="Warnings"
          description={description}
          accessory={
            <View aria-hidden style={styles.indicator}>
              <Switch
                value={warningsEnabled}
                trackColor={{
                  true: palette.accent.main,
                  false: palette.neutral.highlight,
                }}
              />
            </View>
          }
        />
      </Touchable>
      <FailureNotice failure={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
