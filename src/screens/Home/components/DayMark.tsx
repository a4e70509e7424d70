import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DAY_STATUS_BADGES } from '../../../constants/dayStatusBadges';
import { SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { useTheme } from '../../../context/ThemeContext';
import type { DaySummary } from '../../../domain/weekReport';
import { useStyles } from '../../../hooks/useStyles';

const MARK_SIZE = 30;

export function DayMark({ day: { date, status } }: { day: DaySummary }) {
  const { palette } = useTheme();
  const styles = useStyles(createStyles);
  const weekday = dayjs(date).format('dddd');

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${DAY_STATUS_BADGES[status].label}`}
      style={styles.day}
    >
      <View style={[styles.mark, styles[status]]}>
        {status === 'kept' && (
          <Check size={16} strokeWidth={3} color={palette.onAccent} />
        )}
        {status === 'over' && (
          <Minus size={16} strokeWidth={3} color={palette.paused.main} />
        )}
      </View>
      <AppText variant="caption" muted>
        {weekday[0]}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    day: { alignItems: 'center', gap: SPACING.tight },
    mark: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MARK_SIZE / 2,
    },
    kept: { backgroundColor: palette.accent.main },
    over: { backgroundColor: palette.paused.container },
    open: { borderWidth: 2, borderColor: palette.accent.main },
    noData: { backgroundColor: palette.neutral.container },
    upcoming: {
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: palette.neutral.highlight,
    },
  });
