import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { Palette, Tone } from '../../../constants/palette';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectDeviceInfo } from '../../../redux/slices/deviceSlice';
import type { LogEntry, LogEntryType } from '../../../types/storedData';
import { formatTime } from '../../../utils/format';

const ENTRY_ROWS: Record<
  LogEntryType,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  limitReached: { label: 'Limit reached', icon: Flag, tone: 'paused' },
  shieldOn: { label: 'Apps paused', icon: Pause, tone: 'paused' },
  shieldOff: { label: 'Pause lifted', icon: Play, tone: 'accent' },
  unlockStart: { label: 'Extra time started', icon: LockOpen, tone: 'extra' },
  unlockEnd: { label: 'Extra time ended', icon: Hourglass, tone: 'extra' },
  limitChanged: { label: 'Limit changed', icon: Timer, tone: 'neutral' },
  selectionChanged: {
    label: 'Apps changed',
    icon: LayoutGrid,
    tone: 'neutral',
  },
  dayReset: { label: 'New day started', icon: Sunrise, tone: 'accent' },
};

interface Props {
  entry: LogEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list cannot wrap a section in a card, so each row draws its own part of one. */
export function LogEntryRow({ entry, isFirst, isLast }: Props) {
  const styles = useStyles(createStyles);
  const { uses24HourClock } = useAppSelector(selectDeviceInfo);
  return (
    <View
      accessible
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <View style={styles.divider} />}
      <ListRow
        {...ENTRY_ROWS[entry.type]}
        description={entry.detail}
        value={formatTime(entry.at, uses24HourClock)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { paddingHorizontal: SPACING.card, backgroundColor: palette.surface },
    firstRow: {
      paddingTop: SPACING.tight,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      paddingBottom: SPACING.tight,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    divider: { height: 1, backgroundColor: palette.border },
  });
