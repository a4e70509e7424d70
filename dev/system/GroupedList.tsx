import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type AppArtwork } from './AppIcon';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';

export function GroupedList({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const colors = useSystemColors();
  return (
    <View>
      <SystemText
        variant="subheadlineBold"
        color="secondaryLabel"
        style={styles.title}
      >
        {title}
      </SystemText>
      <View style={[styles.card, { backgroundColor: colors.cell }]}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && (
              <View
                style={[
                  styles.separator,
                  { backgroundColor: colors.separator },
                ]}
              />
            )}
            {row}
          </>
        ))}
      </View>
    </View>
  );
}

interface GroupedRowProps {
  label: string;
  artwork: AppArtwork;
  role: 'checkbox' | 'switch';
  isChecked: boolean;
  accessory: ReactNode;
  testID: string;
  onPress: () => void;
}

export function GroupedRow({
  label,
  artwork,
  isChecked,
  accessory,
  ...props
}: GroupedRowProps) {
  return (
    <Touchable {...props} aria-checked={isChecked} style={styles.row}>
      <AppIcon artwork={artwork} size={30} />
      <SystemText style={styles.label}>{label}</SystemText>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: 16, marginBottom: 8 },
  card: { borderRadius: 24 },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: 60,
    marginRight: 16,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingHorizontal: 16,
  },
  label: { flex: 1 },
});
