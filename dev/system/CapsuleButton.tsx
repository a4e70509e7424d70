import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';

interface CapsuleButtonProps {
  label: string;
  isProminent?: boolean;
  testID: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function CapsuleButton({
  label,
  isProminent = false,
  style,
  ...props
}: CapsuleButtonProps) {
  const colors = useSystemColors();
  const backgroundColor = isProminent ? colors.tint : colors.fill;
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor }, style]}>
      <SystemText
        variant={isProminent ? 'headline' : 'body'}
        color={isProminent ? 'onTint' : 'label'}
      >
        {label}
      </SystemText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 16,
    borderRadius: 24,
  },
});
