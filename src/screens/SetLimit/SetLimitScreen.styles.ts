import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, paddingTop: SPACING.gutter },
});
