import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout';

/** The distance that content keeps from the bottom edge, also without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.gap);
}
