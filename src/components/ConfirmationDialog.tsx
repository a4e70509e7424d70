import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout';
import type { Palette, Tone } from '../constants/palette';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStyles } from '../hooks/useStyles';
import { Button } from './Button';
import { Card } from './Card';
import { CardMessage } from './CardMessage';
import { IconTile } from './IconTile';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
}

/** Covers its parent. The filled button is the one that changes nothing. */
export function ConfirmationDialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isBusy,
  children,
}: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  function cancelUnlessBusy() {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <View
      role="alertdialog"
      accessibilityViewIsModal
      onAccessibilityEscape={cancelUnlessBusy}
      style={styles.scrim}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingVertical: insets.top },
        ]}
      >
        <Card style={styles.card}>
          <IconTile icon={icon} tone={tone} size={56} style={styles.icon} />
          <CardMessage title={title} message={message} />
          {children}
          <Button
            label={confirmLabel}
            variant="outlined"
            tone={tone}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label="Cancel" onPress={cancelUnlessBusy} />
        </Card>
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.section,
    },
    card: { padding: SPACING.gutter, paddingTop: SPACING.section },
    icon: { alignSelf: 'center' },
  });
