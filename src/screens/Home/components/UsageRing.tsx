import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { SPACING } from '../../../constants/layout';
import type { Tone } from '../../../constants/palette';
import { useEasedValue } from '../../../hooks/useEasedValue';
import { formatDuration } from '../../../utils/format';

/** "1 h 35 min" with large numbers and small units. */
function DurationFigure({ durationMin }: { durationMin: number }) {
  const numberVariant = durationMin < 60 ? 'figure' : 'smallFigure';
  return (
    <View style={styles.duration}>
      {formatDuration(durationMin)
        .split(' ')
        .map((word, index) => (
          <AppText
            key={index}
            variant={index % 2 === 0 ? numberVariant : 'heading'}
          >
            {word}
          </AppText>
        ))}
    </View>
  );
}

interface Props {
  usedMin: number;
  limitMin: number;
  tone: Tone;
}

export function UsageRing({ usedMin, limitMin, tone }: Props) {
  const easedMin = Math.round(useEasedValue(usedMin));
  const progress = useEasedValue(Math.min(1, usedMin / limitMin));
  const needsUnits = Math.max(usedMin, limitMin) >= 60;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Time used today"
      aria-valuetext={`${usedMin} of ${limitMin} minutes`}
    >
      <ProgressRing progress={progress} tone={tone}>
        {needsUnits ? (
          <DurationFigure durationMin={easedMin} />
        ) : (
          <AppText variant="figure">{easedMin}</AppText>
        )}
        <AppText variant="compact" muted centered>
          of {formatDuration(limitMin)} used
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  duration: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.tight,
  },
});
