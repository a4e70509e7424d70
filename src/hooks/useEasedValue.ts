import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const DURATION_MS = 600;

/** Returns a value that eases from 0, and from then on from each `target` to the next. */
export function useEasedValue(target: number): number {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [easedValue, setEasedValue] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const listenerId = animatedValue.addListener(({ value }) =>
      setEasedValue(value),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return isMotionReduced ? target : easedValue;
}
