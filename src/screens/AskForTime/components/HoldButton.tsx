import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { HOLD_DURATION_SECONDS } from '../../../constants/rules';
import { useTheme } from '../../../context/ThemeContext';
import { useStyles } from '../../../hooks/useStyles';
import type { UnlockCountdown } from '../useUnlockCountdown';

const HEIGHT = 64;
const MAX_FINGER_DISTANCE = 80;
const RELEASE_ANIMATION_MS = 250;

export function HoldButton({ countdown }: { countdown: UnlockCountdown }) {
  const { palette } = useTheme();
  const styles = useStyles(createStyles);
  const [progress] = useState(() => new Animated.Value(0));
  const { phase, isRunning } = countdown;
  const actionLabel =
    phase === 'counting'
      ? 'Cancel the countdown'
      : `Start a ${HOLD_DURATION_SECONDS}-second countdown`;

  // The gesture activates on touch-down. An active gesture excludes the sheet's dismiss gesture,
  // which would otherwise take over as soon as the finger moved a few points.
  const holdGesture = useLongPressGesture({
    testID: 'hold-to-unlock',
    minDuration: 0,
    maxDistance: MAX_FINGER_DISTANCE,
    shouldCancelWhenOutside: false,
    onActivate: countdown.startHold,
    onFinalize: countdown.releaseHold,
  });

  useEffect(() => {
    if (isRunning) {
      progress.setValue(0);
    }
    Animated.timing(progress, {
      toValue: isRunning ? 1 : 0,
      duration: isRunning ? HOLD_DURATION_SECONDS * 1000 : RELEASE_ANIMATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }, [isRunning, phase, progress]);

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label="Hold to unlock"
        aria-busy={isRunning}
        accessibilityHint={actionLabel}
        accessibilityActions={[{ name: 'activate', label: actionLabel }]}
        onAccessibilityAction={countdown.toggleCountdown}
        onAccessibilityTap={countdown.toggleCountdown}
        style={styles.button}
      >
        <Animated.View
          style={[styles.fill, { transform: [{ scaleX: progress }] }]}
        />
        <View style={styles.content}>
          <LockOpen size={20} color={palette.extra.main} />
          <AppText
            variant="button"
            color={palette.extra.main}
            selectable={false}
          >
            Hold to unlock
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: HEIGHT,
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: HEIGHT / 2,
      borderWidth: 1.5,
      borderColor: palette.extra.main,
    },
    fill: {
      position: 'absolute',
      inset: 0,
      transformOrigin: 'left',
      backgroundColor: palette.extra.container,
    },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
    },
  });
