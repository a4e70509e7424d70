import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import type { Palette } from '../constants/palette';
import { useStyles } from '../hooks/useStyles';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

export function ListSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: SPACING.tight },
    divider: { borderTopWidth: 1, borderTopColor: palette.border },
  });
