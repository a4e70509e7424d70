import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import type { BlockState } from '../../../domain/blockState';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectWindowEndText } from '../../../redux/selectors';

export function StateBadge({
  blockState,
}: {
  blockState: Exclude<BlockState, 'inactive'>;
}) {
  const styles = useStyles(createStyles);
  const windowEndText = useAppSelector(selectWindowEndText);
  const badges = {
    active: { label: 'Active', icon: ShieldCheck, tone: 'accent' },
    paused: { label: 'Paused', icon: Pause, tone: 'paused' },
    extra: {
      label: `Extra time until ${windowEndText}`,
      icon: Hourglass,
      tone: 'extra',
    },
  } as const;
  return <Badge {...badges[blockState]} style={styles.badge} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: 14,
      paddingVertical: SPACING.small,
      backgroundColor: palette.surface,
    },
  });
