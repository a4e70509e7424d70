import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { useStyles } from '../../../hooks/useStyles';

export function PageIndicator({
  pageCount,
  pageIndex,
}: {
  pageCount: number;
  pageIndex: number;
}) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    dot: {
      width: 8,
      height: 8,
      opacity: 0.3,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.accent.main,
    },
    currentDot: { width: 30, opacity: 1 },
  });
