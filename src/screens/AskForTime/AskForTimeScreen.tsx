import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { UNLOCK_DURATIONS_MIN } from '../../constants/rules';
import {
  calculateWindowEnd,
  endsBeforeMidnight,
} from '../../domain/unlockWindow';
import { useCommand } from '../../hooks/useCommand';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { useAppSelector } from '../../redux/hooks';
import {
  selectBlockState,
  selectTodayRecord,
} from '../../redux/slices/dataSlice';
import { startUnlockWindow } from '../../redux/thunks/commands';
import type { UnlockDurationMin } from '../../types/storedData';
import { formatCount, formatLongDuration } from '../../utils/format';
import { createStyles } from './AskForTimeScreen.styles';
import { DurationChoice } from './components/DurationChoice';
import { HoldButton } from './components/HoldButton';
import { HoldHint } from './components/HoldHint';
import { useUnlockCountdown } from './useUnlockCountdown';

export function AskForTimeScreen({
  navigation,
}: RootScreenProps<'AskForTime'>) {
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const { runCommand, failure } = useCommand();
  const isPaused = useAppSelector(selectBlockState) === 'paused';
  const { usedMin = 0, extraWindows = 0 } =
    useAppSelector(selectTodayRecord) ?? {};
  const [durationMin, setDurationMin] = useState<UnlockDurationMin>(15);
  const now = useCurrentMinute();
  const { endsAt } = calculateWindowEnd(now, durationMin);
  const endText = endsBeforeMidnight(endsAt, now)
    ? 'The pause comes back by itself.'
    : 'This window ends at midnight.';
  const countdown = useUnlockCountdown(() =>
    runCommand(startUnlockWindow(durationMin)),
  );

  // A granted window, midnight and revocation all end the pause, and with it this screen.
  useEffect(() => {
    if (!isPaused) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }, [isPaused, navigation]);

  return (
    <>
      <Screen
        isSheet
        tone="extra"
        contentStyle={styles.content}
        footer={
          <>
            <FailureNotice failure={failure} />
            <View>
              <HoldButton countdown={countdown} />
              <HoldHint countdown={countdown} />
              <Button label="Not now" onPress={goBack} />
            </View>
          </>
        }
      >
        <IconTile icon={Hourglass} tone="extra" size={72} style={styles.icon} />
        <ScreenTitle
          title="Ask for time"
          lead={`You’ve used ${formatLongDuration(usedMin)} today.\n${endText}`}
          centered
        />
        <View role="radiogroup" aria-label="Extra time" style={styles.choices}>
          {UNLOCK_DURATIONS_MIN.map(choiceMin => (
            <DurationChoice
              key={choiceMin}
              durationMin={choiceMin}
              endsAt={calculateWindowEnd(now, choiceMin).endsAt}
              isSelected={choiceMin === durationMin}
              onSelect={setDurationMin}
            />
          ))}
        </View>
        <AppText variant="caption" muted centered>
          {extraWindows === 0
            ? 'No extra windows'
            : formatCount(extraWindows, 'extra window')}{' '}
          so far today
        </AppText>
      </Screen>
      {countdown.phase === 'confirming' && (
        <ConfirmationDialog
          icon={LockOpen}
          tone="extra"
          title={`Unlock for ${formatLongDuration(durationMin)}?`}
          message="Your apps open now, and the window is added to your history."
          confirmLabel="Unlock"
          onConfirm={countdown.confirmUnlock}
          onCancel={countdown.cancelUnlock}
        />
      )}
    </>
  );
}
