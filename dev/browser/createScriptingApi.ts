import type { PhoneState } from '../fakes/PhoneStore';
import type { SampleDay } from '../fakes/sampleHistory';
import type { Simulator } from '../simulator/Simulator';
import {
  fetchStandInStatus,
  setStandInMode,
  type ApiMode,
} from '../simulator/standInControl';

/** Returns `globalThis.simulator`, for end-to-end tests and the browser's console. */
export function createScriptingApi(simulator: Simulator, standInUrl: string) {
  return {
    /** Also stops the running clock, which makes the rest of a script deterministic. */
    setClock(isoDateTime: string) {
      simulator.phone.setClock(isoDateTime);
      simulator.update({ isClockRunning: false });
    },
    advanceClock: (minutes: number) => simulator.phone.advanceClock(minutes),
    addUsage: (minutes: number) => simulator.phone.addUsage(minutes),
    isShielded: () => simulator.phone.state.isShielded,
    terminateApp: () => simulator.phone.terminateApp(),
    launchApp: () => simulator.phone.launchApp(),
    revokeAuthorization: () => simulator.phone.revokeAuthorization(),
    openChatApp: () => simulator.openChatApp(),
    loadHistory: (pastDays: SampleDay[], todayUsedMin: number) =>
      simulator.loadHistory(pastDays, todayUsedMin),
    updateState: (changes: Partial<PhoneState>) =>
      simulator.phone.store.update(changes),
    getState: () => simulator.phone.state,
    triggerRenderError: () => simulator.renderErrorRequests.emit(),
    setApiMode: (mode: ApiMode) => setStandInMode(standInUrl, mode),
    getApiRequests: async () => (await fetchStandInStatus(standInUrl)).requests,
  };
}
