import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';

interface Props {
  icon: LucideIcon;
  label: string;
  /** Null while the check is running. */
  isPassing: boolean | null;
  passingText: string;
  failingText: string;
  fixLabel: string;
  onFix: () => void;
}

export function CheckRow({
  icon,
  label,
  isPassing,
  passingText,
  failingText,
  fixLabel,
  onFix,
}: Props) {
  const { palette } = useTheme();
  if (isPassing === null) {
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        label={label}
        description="Checking…"
      />
    );
  }
  if (isPassing) {
    return (
      <ListRow
        icon={icon}
        label={label}
        description={passingText}
        accessory={<CircleCheck size={24} color={palette.accent.main} />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone="paused"
      label={label}
      description={failingText}
      accessory={
        <View style={styles.fixButton}>
          <Button label={fixLabel} isCompact onPress={onFix} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fixButton: { minWidth: 96 },
});
