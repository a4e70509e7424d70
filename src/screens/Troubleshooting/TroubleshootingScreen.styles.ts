import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  limitation: { paddingVertical: SPACING.tight },
});
