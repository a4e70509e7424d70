import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';

interface Props {
  title: string;
  lead?: string;
  centered?: boolean;
}

export function ScreenTitle({ title, lead, centered }: Props) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" centered={centered}>
        {title}
      </AppText>
      {lead && (
        <AppText variant="lead" muted centered={centered} style={styles.lead}>
          {lead}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small, paddingTop: SPACING.small },
  lead: { paddingBottom: SPACING.small },
});
