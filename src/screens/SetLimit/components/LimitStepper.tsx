import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { LIMIT_MINUTES } from '../../../constants/rules';
import { getMaxFontScale, TEXT_STYLES } from '../../../constants/typography';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { formatDuration } from '../../../utils/format';
import type { LimitInput } from '../useLimitInput';
import { StepButton } from './StepButton';

const { minimum, maximum, step } = LIMIT_MINUTES;

export function LimitStepper({ input }: { input: LimitInput }) {
  const { palette } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const { limitMin, message } = input;
  useAnnouncement(message);

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <StepButton
          icon={Minus}
          label="Decrease limit"
          valueText={`${limitMin} minutes`}
          disabled={limitMin === minimum}
          onStep={() => input.selectLimit(limitMin - step)}
        />
        <TextInput
          aria-label="Daily limit in minutes"
          value={input.text}
          onChangeText={input.changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            input.finishTyping();
          }}
          inputMode="numeric"
          selectTextOnFocus
          selectionColor={palette.accent.main}
          maxFontSizeMultiplier={getMaxFontScale('figure')}
          style={[styles.field, isFocused && styles.focusedField]}
        />
        <StepButton
          icon={Plus}
          label="Increase limit"
          valueText={`${limitMin} minutes`}
          disabled={limitMin === maximum}
          onStep={() => input.selectLimit(limitMin + step)}
        />
      </View>
      <AppText muted centered>
        {limitMin < 60
          ? 'minutes a day'
          : `minutes a day (${formatDuration(limitMin)})`}
      </AppText>
      {message && (
        <AppText
          role="alert"
          variant="badge"
          centered
          color={input.isTextValid ? palette.paused.main : palette.error.main}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stepper: { gap: SPACING.small },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    field: {
      ...TEXT_STYLES.figure,
      width: 152,
      height: 84,
      padding: 0,
      textAlign: 'center',
      color: palette.text,
      borderRadius: RADIUS.notice,
      backgroundColor: palette.background,
      outlineStyle: 'solid',
      outlineWidth: 0,
      outlineColor: palette.accent.main,
    },
    focusedField: { outlineWidth: 2 },
  });
