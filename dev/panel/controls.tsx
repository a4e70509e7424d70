import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '../system/Toggle';
import { Touchable } from '../system/Touchable';
import { PanelText } from './PanelText';
import { usePanelPalette } from './usePanelPalette';

interface ControlGroupProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function ControlGroup({ title, hint, children }: ControlGroupProps) {
  return (
    <View role="group" aria-label={title}>
      <PanelText variant="label">{title}</PanelText>
      {hint && <PanelText variant="hint">{hint}</PanelText>}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  Icon?: LucideIcon;
  disabled?: boolean;
  testID: string;
  onPress: () => void;
}

export function PanelButton({ label, Icon, ...props }: PanelButtonProps) {
  const { accent } = usePanelPalette();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        { backgroundColor: accent.container, borderColor: accent.container },
      ]}
    >
      {Icon && <Icon size={15} strokeWidth={2.4} color={accent.main} />}
      <PanelText variant="button" color={accent.main}>
        {label}
      </PanelText>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> extends Omit<ControlGroupProps, 'children'> {
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  /** Each choice's test id is this prefix, a hyphen and its value. */
  testIDPrefix: string;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  choices,
  selectedValue,
  testIDPrefix,
  onSelect,
  ...props
}: ChoiceGroupProps<Value>) {
  const palette = usePanelPalette();
  return (
    <ControlGroup {...props}>
      {choices.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const colorStyle = isSelected
          ? {
              backgroundColor: palette.accent.main,
              borderColor: palette.accent.main,
            }
          : { borderColor: palette.border };
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            testID={`${testIDPrefix}-${value}`}
            style={[styles.button, colorStyle]}
            onPress={() => onSelect(value)}
          >
            <PanelText
              variant="button"
              color={isSelected ? palette.onAccent : palette.text}
            >
              {label}
            </PanelText>
          </Touchable>
        );
      })}
    </ControlGroup>
  );
}

interface SwitchRowProps {
  title: string;
  hint: string;
  isOn: boolean;
  testID: string;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  title,
  hint,
  isOn,
  testID,
  onChange,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      testID={testID}
      style={styles.switchRow}
      onPress={() => onChange(!isOn)}
    >
      <View style={styles.switchTexts}>
        <PanelText variant="label">{title}</PanelText>
        <PanelText variant="hint">{hint}</PanelText>
      </View>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 46,
    minHeight: 32,
    paddingHorizontal: 9,
    borderRadius: 16,
    borderWidth: 1,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  switchTexts: { flex: 1 },
});
