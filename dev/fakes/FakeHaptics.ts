import type { Haptics } from '../../src/services/haptics/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedHaptics: ('tick' | 'strongImpact')[] = [];

  playTick(): void {
    this.playedHaptics.push('tick');
  }

  playStrongImpact(): void {
    this.playedHaptics.push('strongImpact');
  }
}
