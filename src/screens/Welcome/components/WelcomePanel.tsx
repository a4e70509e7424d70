import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';

interface Props {
  illustration: ReactNode;
  title: string;
  lead: string;
  index: number;
  width: number;
  scrollX: Animated.Value;
}

export function WelcomePanel({
  illustration,
  title,
  lead,
  index,
  width,
  scrollX,
}: Props) {
  const { isMotionReduced } = useTheme();
  const inputRange = [(index - 1) * width, index * width, (index + 1) * width];
  const opacity = scrollX.interpolate({
    inputRange,
    outputRange: [0, 1, 0],
    extrapolate: 'clamp',
  });
  const scale = scrollX.interpolate({
    inputRange,
    outputRange: [0.8, 1, 0.8],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.page, { width }]}>
      <Animated.View
        style={[
          styles.content,
          !isMotionReduced && { opacity, transform: [{ scale }] },
        ]}
      >
        <View aria-hidden>{illustration}</View>
        <ScreenTitle title={title} lead={lead} centered />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 40 },
  content: { alignItems: 'center', gap: SPACING.section },
});
