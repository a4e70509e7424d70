import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SPACING } from '../../../constants/layout';
import type { Tone } from '../../../constants/palette';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export function BannerCard({ icon, tone, title, message, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption" muted>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.tight,
    paddingTop: SPACING.small,
  },
});
