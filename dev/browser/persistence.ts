import { shallowEqual } from 'react-redux';
import type { Simulator } from '../simulator/Simulator';
import { FakePhone } from '../fakes/FakePhone';
import {
  createSimulatorState,
  type SimulatorState,
} from '../simulator/simulatorState';

const STATE_KEY = 'tilmorrow-preview.state';
// The clock has its own key, so that a tick does not serialize weeks of history.
const CLOCK_KEY = 'tilmorrow-preview.clock';

interface SavedClock {
  nowMs: number;
  savedAtMs: number;
}

function readJson<Value>(key: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? 'null');
  } catch (error) {
    console.warn(`Ignoring unreadable localStorage key "${key}"`, error);
    return null;
  }
}

export function loadState(): SimulatorState {
  const defaults = createSimulatorState();
  const savedState = readJson<SimulatorState>(STATE_KEY);
  const savedClock = readJson<SavedClock>(CLOCK_KEY);
  if (!savedState?.phone || !savedClock) {
    return defaults;
  }
  const phone = new FakePhone({
    ...defaults.phone,
    ...savedState.phone,
    nowMs: savedClock.nowMs,
    // A reload ends the app's process, and with it any dialog that the app presented.
    appState: savedState.phone.appState === 'active' ? 'active' : 'terminated',
    systemDialog: null,
  });
  if (savedState.isClockRunning) {
    phone.advanceClock(Math.max(0, Date.now() - savedClock.savedAtMs) / 60_000);
  }
  return { ...defaults, ...savedState, phone: phone.state };
}

function flattenWithoutClock({ phone, ...rest }: SimulatorState) {
  return { ...rest, ...phone, nowMs: null };
}

export function persistState(simulator: Simulator): void {
  let savedFields = {};

  function saveState() {
    const { state } = simulator;
    const clock: SavedClock = {
      nowMs: state.phone.nowMs,
      savedAtMs: Date.now(),
    };
    localStorage.setItem(CLOCK_KEY, JSON.stringify(clock));

    const fields = flattenWithoutClock(state);
    if (!shallowEqual(fields, savedFields)) {
      localStorage.setItem(STATE_KEY, JSON.stringify(state));
      savedFields = fields;
    }
  }

  // Deferred, because one action such as `addUsage(600)` makes thousands of changes.
  simulator.changes.subscribe(() => queueMicrotask(saveState));
}
