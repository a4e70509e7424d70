export interface Haptics {
  playTick(): void;
  playStrongImpact(): void;
}
