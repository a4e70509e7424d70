import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { APPEARANCE_LABELS } from '../../../constants/appearanceLabels';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import type { AppearancePreference } from '../../../types/device';
import { HomeThumbnail } from './HomeThumbnail';

interface Props {
  appearance: AppearancePreference;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceChoice({ appearance, isSelected, onPress }: Props) {
  const { palette } = useTheme();
  const color = isSelected ? palette.accent.main : palette.neutral.highlight;
  const Indicator = isSelected ? CircleCheck : Circle;

  return (
    <Touchable
      role="radio"
      aria-label={APPEARANCE_LABELS[appearance]}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.preview, { borderColor: color }]}>
        <HomeThumbnail
          colorScheme={appearance === 'light' ? 'light' : 'dark'}
        />
        {appearance === 'system' && (
          <View style={styles.leftHalf}>
            <HomeThumbnail colorScheme="light" />
          </View>
        )}
      </View>
      <AppText variant="label">{APPEARANCE_LABELS[appearance]}</AppText>
      <Indicator size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', gap: SPACING.small },
  preview: { overflow: 'hidden', borderWidth: 2, borderRadius: RADIUS.notice },
  leftHalf: { position: 'absolute', width: '50%', overflow: 'hidden' },
});
