import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A badge or a control at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  tone,
  accessory,
  onPress,
}: Props) {
  const { palette } = useTheme();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View accessible={!onPress} style={styles.text}>
          <AppText variant="label">{label}</AppText>
          {description ? (
            <AppText variant="caption" muted>
              {description}
            </AppText>
          ) : null}
        </View>
        <View style={styles.trailing}>
          {value ? <AppText muted>{value}</AppText> : null}
          {accessory}
        </View>
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <ChevronRight
        size={18}
        color={palette.textMuted}
        style={styles.chevron}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 58,
    paddingVertical: SPACING.small,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  text: { flexShrink: 1 },
  trailing: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.gap,
  },
  chevron: { marginLeft: -SPACING.small },
});
