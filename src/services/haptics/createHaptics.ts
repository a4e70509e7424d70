import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

export function createHaptics(): Haptics {
  return {
    playTick: () => trigger('impactLight'),
    playStrongImpact: () => trigger('impactHeavy'),
  };
}
