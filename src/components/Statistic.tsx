import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  variant?: 'heading' | 'title';
  alignEnd?: boolean;
}

export function Statistic({
  label,
  value,
  variant = 'heading',
  alignEnd,
}: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.statistic, alignEnd && styles.alignEnd]}
    >
      <AppText variant={variant}>{value}</AppText>
      <AppText variant="caption" muted style={alignEnd && styles.endText}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flexShrink: 1 },
  alignEnd: { alignItems: 'flex-end' },
  endText: { textAlign: 'right' },
});
