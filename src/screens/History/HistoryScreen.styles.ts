import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gap, paddingHorizontal: SPACING.gutter },
  sectionHeader: { paddingTop: SPACING.gap },
  emptyCard: {
    alignItems: 'center',
    marginTop: SPACING.gap,
    paddingVertical: 40,
  },
});
