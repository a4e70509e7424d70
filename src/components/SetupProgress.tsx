import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import type { Palette } from '../constants/palette';
import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';

const STEPS = [1, 2, 3];

export function SetupProgress({ currentStep }: { currentStep: number }) {
  const styles = useStyles(createStyles);
  const progressText = `${currentStep} of ${STEPS.length}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${progressText}`}
      style={styles.progress}
    >
      {STEPS.map(step => (
        <View
          key={step}
          style={[styles.segment, step > currentStep && styles.upcomingSegment]}
        />
      ))}
      <AppText variant="caption" muted style={styles.text}>
        {progressText}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    segment: {
      flex: 1,
      height: 5,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accent.main,
    },
    upcomingSegment: { opacity: 0.2 },
    text: { marginLeft: SPACING.small },
  });
