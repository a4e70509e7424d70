import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../constants/layout';
import { HOLD_DURATION_SECONDS } from '../../../constants/rules';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { CountdownPhase, UnlockCountdown } from '../useUnlockCountdown';

const HINTS: Record<CountdownPhase, { text: string; actionLabel?: string }> = {
  idle: { text: `Press and hold for ${HOLD_DURATION_SECONDS} seconds` },
  holding: { text: `Keep holding for ${HOLD_DURATION_SECONDS} seconds` },
  releasedEarly: {
    text: 'Released too soon.',
    actionLabel: 'Use a countdown instead',
  },
  counting: {
    text: `Counting down ${HOLD_DURATION_SECONDS} seconds.`,
    actionLabel: 'Stop',
  },
  confirming: { text: 'Countdown finished' },
};

/** Also offers the countdown to people who cannot hold and use no assistive technology. */
export function HoldHint({ countdown }: { countdown: UnlockCountdown }) {
  const { palette } = useTheme();
  const { text, actionLabel } = HINTS[countdown.phase];
  useAnnouncement(actionLabel ? text : null);

  return (
    <View style={styles.hint}>
      <AppText variant="caption" muted centered>
        {text}
      </AppText>
      {actionLabel && (
        <Touchable
          aria-label={actionLabel}
          onPress={countdown.toggleCountdown}
          style={styles.action}
        >
          <AppText variant="badge" color={palette.extra.main}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
  },
  action: { justifyContent: 'center' },
});
