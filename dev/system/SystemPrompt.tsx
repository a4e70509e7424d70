import { StyleSheet, View } from 'react-native';
import { CapsuleButton } from './CapsuleButton';
import { EntranceView } from './EntranceView';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';

const PROMPT_TEXTS = {
  authorization: {
    title: '“Tilmorrow” Would Like to Access Screen Time',
    message:
      'Providing “Tilmorrow” access to Screen Time may allow it to see your activity data, restrict content, and limit the usage of apps and websites.',
    allowLabel: 'Continue',
  },
  notifications: {
    title: '“Tilmorrow” Would Like to Send You Notifications',
    message:
      'Notifications may include alerts, sounds and icon badges. These can be configured in Settings.',
    allowLabel: 'Allow',
  },
};

interface SystemPromptProps {
  kind: keyof typeof PROMPT_TEXTS;
  onRespond: (isAllowed: boolean) => void;
}

export function SystemPrompt({ kind, onRespond }: SystemPromptProps) {
  const colors = useSystemColors();
  const { title, message, allowLabel } = PROMPT_TEXTS[kind];
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { backgroundColor: colors.scrim },
      ]}
    >
      <EntranceView
        offsetY={12}
        role="alertdialog"
        aria-label={title}
        testID="system-prompt"
        style={[
          styles.alert,
          {
            backgroundColor: colors.material,
            borderColor: colors.materialBorder,
          },
        ]}
      >
        <View style={styles.texts}>
          <SystemText variant="headline">{title}</SystemText>
          <SystemText variant="subheadline" color="secondaryLabel">
            {message}
          </SystemText>
        </View>
        <View style={styles.buttons}>
          <CapsuleButton
            label="Don’t Allow"
            testID="system-prompt-deny"
            style={styles.button}
            onPress={() => onRespond(false)}
          />
          <CapsuleButton
            label={allowLabel}
            isProminent
            testID="system-prompt-allow"
            style={styles.button}
            onPress={() => onRespond(true)}
          />
        </View>
      </EntranceView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center' },
  alert: {
    width: 304,
    gap: 12,
    padding: 14,
    borderRadius: 34,
    borderWidth: 1,
    boxShadow: '0 16px 48px rgba(0, 0, 0, 0.22)',
  },
  texts: { gap: 8, padding: 10 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, minHeight: 48 },
});
