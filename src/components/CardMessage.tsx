import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { AppText } from './AppText';

/** The centred text of an empty state or a dialog. */
export function CardMessage({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText muted centered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tight, paddingBottom: SPACING.tight },
});
