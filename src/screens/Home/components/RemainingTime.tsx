import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { getWarningThresholdMin } from '../../../domain/warnings';
import { formatLongDuration } from '../../../utils/format';

export function RemainingTime({
  usedMin,
  limitMin,
}: {
  usedMin: number;
  limitMin: number;
}) {
  const remainingText = `${formatLongDuration(limitMin - usedMin)} left`;
  if (usedMin >= getWarningThresholdMin(limitMin)) {
    return (
      <Badge
        icon={AlarmClock}
        tone="paused"
        label={`Nearly used up: ${remainingText}`}
        style={styles.badge}
      />
    );
  }
  return (
    <AppText muted centered style={styles.text}>
      {remainingText}. Resets at midnight.
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  text: { paddingVertical: 2 },
});
