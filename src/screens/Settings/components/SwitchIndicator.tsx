import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';

const THUMB_TRAVEL = 20;

/** Shows a switch's state. The row around it takes the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { palette, isMotionReduced } = useTheme();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : 160,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, thumbOffset, translateX]);

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.accent.main : palette.neutral.main },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: palette.onAccent, transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
