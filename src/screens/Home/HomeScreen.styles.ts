import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.small,
  },
});
