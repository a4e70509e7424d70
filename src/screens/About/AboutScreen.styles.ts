import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';

export const styles = StyleSheet.create({
  icon: {
    alignSelf: 'center',
    width: 96,
    height: 96,
    borderRadius: RADIUS.card,
  },
});
