import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import type { Tone } from '../constants/palette';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface NoticeContent {
  icon: LucideIcon;
  tone: Tone;
  title?: string;
  message: string;
}

/** A message that answers something the user did. VoiceOver reads it when it appears. */
export function Notice({ icon: Icon, tone, title, message }: NoticeContent) {
  const { main, container } = useTheme().palette[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: container }]}
    >
      <Icon size={20} color={main} style={styles.icon} />
      <View style={styles.text}>
        {title && (
          <AppText variant="label" color={main}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
    borderRadius: RADIUS.notice,
  },
  icon: { marginTop: 1 },
  text: { flex: 1, gap: 2 },
});
