import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { DAY_STATUS_BADGES } from '../../../constants/dayStatusBadges';
import type { DaySummary } from '../../../domain/weekReport';
import { formatDuration } from '../../../utils/format';
import { getDayNote } from '../getDayNote';

export function DayRow({ day }: { day: DaySummary }) {
  return (
    <View accessible>
      <ListRow
        label={dayjs(day.date).format('dddd')}
        description={getDayNote(day)}
        accessory={
          <>
            {day.record && (
              <AppText variant="label">
                {formatDuration(day.record.usedMin)}
              </AppText>
            )}
            <Badge {...DAY_STATUS_BADGES[day.status]} style={styles.badge} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 56, justifyContent: 'center' },
});
