import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';

export const styles = StyleSheet.create({
  eraseSection: { paddingTop: SPACING.small },
});
