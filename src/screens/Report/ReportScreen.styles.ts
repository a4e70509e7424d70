import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  todayCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    paddingVertical: 14,
  },
  weekCard: {
    gap: SPACING.small,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
});
