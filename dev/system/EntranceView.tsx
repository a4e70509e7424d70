import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

const DURATION_MS = 220;

/** Fades in on mount while sliding from `offsetY`. */
export function EntranceView({
  offsetY,
  style,
  ...props
}: ViewProps & { offsetY: number }) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [offsetY, 0],
  });
  return (
    <Animated.View
      {...props}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}
