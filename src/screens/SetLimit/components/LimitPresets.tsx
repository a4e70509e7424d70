import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../utils/format';

const PRESETS_MIN = [15, 30, 60, 120];

interface Props {
  limitMin: number;
  onSelect: (limitMin: number) => void;
}

export function LimitPresets({ limitMin, onSelect }: Props) {
  const { palette } = useTheme();
  return (
    <View style={styles.row}>
      {PRESETS_MIN.map(presetMin => {
        const isSelected = presetMin === limitMin;
        return (
          <Touchable
            key={presetMin}
            aria-label={formatDuration(presetMin)}
            aria-selected={isSelected}
            onPress={() => onSelect(presetMin)}
            style={[
              styles.chip,
              {
                backgroundColor: isSelected
                  ? palette.accent.main
                  : palette.background,
              },
            ]}
          >
            <AppText
              variant="compactBold"
              color={isSelected ? palette.onAccent : palette.text}
            >
              {formatDuration(presetMin)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: {
    flexGrow: 1,
    flexBasis: 66,
    alignItems: 'center',
    justifyContent: 'center',

    borderRadius: RADIUS.pill,
  },
});
