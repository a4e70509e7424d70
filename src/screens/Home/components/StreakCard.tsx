import Flame from 'lucide-react-native/icons/flame';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../constants/layout';
import { useAppSelector } from '../../../redux/hooks';
import { selectCurrentWeekDays } from '../../../redux/selectors';
import { selectStreak } from '../../../redux/slices/dataSlice';
import { formatCount } from '../../../utils/format';
import { selectStreakNote } from '../selectStreakNote';
import { DayMark } from './DayMark';

export function StreakCard() {
  const { current, best } = useAppSelector(selectStreak);
  const days = useAppSelector(selectCurrentWeekDays);
  const note = useAppSelector(selectStreakNote);

  return (
    <Card>
      <View style={styles.statistics}>
        {current > 0 ? (
          <IconTile icon={Flame} tone="paused" />
        ) : (
          <IconTile icon={Sprout} />
        )}
        <View style={styles.column}>
          <Statistic
            label="Current streak"
            value={formatCount(current, 'day')}
          />
        </View>
        <View style={styles.column}>
          <Statistic
            label="Best streak"
            value={formatCount(best, 'day')}
            alignEnd
          />
        </View>
      </View>
      <View style={styles.days}>
        {days.map(day => (
          <DayMark key={day.date} day={day} />
        ))}
      </View>
      {note && (
        <AppText variant="caption" muted>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  column: { flex: 1 },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
});
