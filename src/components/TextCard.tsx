import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

export interface TextCardContent {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

export function TextCard({ icon, title, paragraphs }: TextCardContent) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="button">
          {title}
        </AppText>
      </View>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} muted>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
