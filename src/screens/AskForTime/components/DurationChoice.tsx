import type { Dayjs } from 'dayjs';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectDeviceInfo } from '../../../redux/slices/deviceSlice';
import type { UnlockDurationMin } from '../../../types/storedData';
import { formatDuration, formatTime } from '../../../utils/format';

interface Props {
  durationMin: UnlockDurationMin;
  endsAt: Dayjs;
  isSelected: boolean;
  onSelect: (durationMin: UnlockDurationMin) => void;
}

export function DurationChoice({
  durationMin,
  endsAt,
  isSelected,
  onSelect,
}: Props) {
  const styles = useStyles(createStyles);
  const { uses24HourClock } = useAppSelector(selectDeviceInfo);
  const endText = `until ${formatTime(endsAt, uses24HourClock)}`;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDuration(durationMin)}, ${endText}`}
      aria-checked={isSelected}
      onPress={() => onSelect(durationMin)}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    >
      <AppText variant="title">{formatDuration(durationMin)}</AppText>
      <AppText muted={!isSelected} centered>
        {endText}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    choice: {
      flex: 1,
      minHeight: 108,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: SPACING.gap,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    selectedChoice: {
      borderColor: palette.extra.main,
      backgroundColor: palette.extra.container,
    },
  });
