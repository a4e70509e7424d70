import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gutter, paddingHorizontal: 0 },
  footer: { gap: SPACING.gutter },
});
