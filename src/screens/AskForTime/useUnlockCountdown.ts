import { useEffect, useEffectEvent, useState } from 'react';
import { HOLD_DURATION_SECONDS } from '../../constants/rules';
import { useServices } from '../../context/ServicesContext';

/**
 * A finger goes idle -> holding -> unlock. Assistive technology cannot hold, so it goes
 * idle -> counting -> confirming -> unlock.
 */
export type CountdownPhase =
  'idle' | 'holding' | 'releasedEarly' | 'counting' | 'confirming';

export type UnlockCountdown = ReturnType<typeof useUnlockCountdown>;

export function useUnlockCountdown(onUnlock: () => void) {
  const { device, haptics } = useServices();
  const [phase, setPhase] = useState<CountdownPhase>('idle');
  const isRunning = phase === 'holding' || phase === 'counting';

  function confirmUnlock() {
    setPhase('idle');
    onUnlock();
  }

  const finishCountdown = useEffectEvent(() => {
    haptics.playStrongImpact();
    if (phase === 'holding') {
      confirmUnlock();
    } else if (phase === 'counting') {
      setPhase('confirming');
    }
  });

  useEffect(() => {
    if (isRunning) {
      haptics.playTick();
      const timer = setTimeout(
        () => finishCountdown(),
        HOLD_DURATION_SECONDS * 1000,
      );
      return () => clearTimeout(timer);
    }
    // `phase` restarts the timer when a hold interrupts a countdown.
  }, [haptics, isRunning, phase]);

  useEffect(() => device.onActiveChange(() => setPhase('idle')), [device]);

  return {
    phase,
    isRunning,
    startHold: () => setPhase('holding'),
    releaseHold: () =>
      setPhase(current => (current === 'holding' ? 'releasedEarly' : current)),
    toggleCountdown: () =>
      setPhase(current => (current === 'counting' ? 'idle' : 'counting')),
    cancelUnlock: () => setPhase('idle'),
    confirmUnlock,
  };
}
