import { toDateKey } from '../../src/domain/calendar';
import { createPhoneState, type PhoneState } from '../fakes/PhoneStore';
import { SETTINGS_URL } from '../fakes/FakeDevice';
import type { PhoneModelId } from './phoneModels';

export interface SimulatorState {
  phone: PhoneState;
  /** Whether the chat app, rather than the home screen, shows while Tilmorrow is not active. */
  isChatAppOpen: boolean;
  isClockRunning: boolean;
  phoneModelId: PhoneModelId;
}

export type ForegroundApp =
  'tilmorrow' | 'homeScreen' | 'chat' | 'settings' | 'browser';

export function createSimulatorState(): SimulatorState {
  return {
    phone: createPhoneState(Date.now()),
    isChatAppOpen: false,
    isClockRunning: true,
    phoneModelId: 'medium',
  };
}

export function selectForegroundApp({
  phone,
  isChatAppOpen,
}: SimulatorState): ForegroundApp {
  if (phone.appState === 'active') {
    return 'tilmorrow';
  }
  if (phone.openedUrl !== null) {
    return phone.openedUrl === SETTINGS_URL ? 'settings' : 'browser';
  }
  return isChatAppOpen ? 'chat' : 'homeScreen';
}

export function selectTodayUsedMin({ phone }: SimulatorState): number {
  return phone.trueUsageMin[toDateKey(phone.nowMs)] ?? 0;
}

/** Null while the shield is off. */
export function selectShieldText({ phone }: SimulatorState) {
  return phone.isShielded && phone.policy ? phone.policy.shieldText : null;
}

export function selectIsUnderLimit(state: SimulatorState): boolean {
  const { policy, isShielded } = state.phone;
  return (
    policy !== null &&
    !isShielded &&
    selectTodayUsedMin(state) < policy.limitMin
  );
}
