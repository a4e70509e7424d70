import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.gap },
});
