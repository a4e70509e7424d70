import { toDateKey } from '../../src/domain/calendar';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { Services } from '../../src/services/Services';
import { Emitter } from '../fakes/Emitter';
import { SETTINGS_URL } from '../fakes/FakeDevice';
import { FakePhone } from '../fakes/FakePhone';
import { createPhoneState, type PhoneState } from '../fakes/PhoneStore';
import { createSamplePhoneState, type SampleDay } from '../fakes/sampleHistory';
import { selectForegroundApp, type SimulatorState } from './simulatorState';

const TICK_INTERVAL_MS = 1000;
const TICKS_PER_MINUTE = 60;

/** Adds to a `FakePhone` what a person needs to use it: other apps, a running clock and the API. */
export class Simulator {
  state: SimulatorState;
  phone: FakePhone;
  /** Replaced on each cold launch, as the objects of a new process would be. */
  appProcess: { id: number; services: Services };
  readonly changes = new Emitter();
  readonly renderErrorRequests = new Emitter();
  private usageTickCount = 0;

  constructor(
    state: SimulatorState,
    /** Null disables the API calls. */
    readonly standInUrl: string | null,
  ) {
    this.state = state;
    this.phone = this.createPhone(state.phone);
    this.appProcess = { id: 1, services: this.createServices() };
  }

  update(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  /** Ticks for the lifetime of the JavaScript runtime. */
  startClock(): void {
    let previousTickMs = Date.now();
    setInterval(() => {
      // Browsers throttle the timers of a hidden tab, so the elapsed time is measured.
      const elapsedMs = Math.max(0, Date.now() - previousTickMs);
      previousTickMs = Date.now();
      if (this.state.isClockRunning) {
        this.phone.advanceClock(elapsedMs / 60_000);
        this.countUsageTick();
      }
    }, TICK_INTERVAL_MS);
  }

  showHomeScreen(): void {
    this.leaveTilmorrow(null);
    this.update({ isChatAppOpen: false });
  }

  openChatApp(): void {
    this.leaveTilmorrow(null);
    this.update({ isChatAppOpen: true });
  }

  openSettings(): void {
    this.leaveTilmorrow(SETTINGS_URL);
  }

  restartApp(): void {
    this.phone.terminateApp();
    this.phone.launchApp();
  }

  loadHistory(pastDays: SampleDay[], todayUsedMin: number): void {
    const { nowMs, deviceInfo } = this.phone.state;
    this.replacePhone({
      ...createSamplePhoneState(nowMs, pastDays, todayUsedMin),
      deviceInfo,
    });
  }

  resetPhone(): void {
    this.replacePhone(createPhoneState(Date.now()));
    this.update({ isClockRunning: true });
  }

  private leaveTilmorrow(openedUrl: string | null): void {
    this.phone.backgroundApp();
    this.phone.store.update({ openedUrl });
  }

  private countUsageTick(): void {
    const { isShielded, nowMs } = this.phone.state;
    if (selectForegroundApp(this.state) !== 'chat' || isShielded) {
      return;
    }
    this.usageTickCount += 1;
    if (this.usageTickCount % TICKS_PER_MINUTE === 0) {
      this.phone.countUsageMinute(toDateKey(nowMs));
    }
  }

  /** Uses a new `FakePhone`, so that a pending write of the old app cannot reach the new state. */
  private replacePhone(state: PhoneState): void {
    this.phone.terminateApp();
    this.phone = this.createPhone(state);
    this.handlePhoneChange();
  }

  private createPhone(state: PhoneState): FakePhone {
    const phone = new FakePhone(state);
    phone.store.changes.subscribe(() => this.handlePhoneChange());
    return phone;
  }

  private handlePhoneChange(): void {
    const isActive = this.phone.state.appState === 'active';
    if (isActive && this.state.phone.appState === 'terminated') {
      this.appProcess = {
        id: this.appProcess.id + 1,
        services: this.createServices(),
      };
    }
    this.update({
      phone: this.phone.state,
      isChatAppOpen: this.state.isChatAppOpen && !isActive,
    });
  }

  private createServices(): Services {
    const { appVersion, osVersion } = this.phone.state.deviceInfo;
    const api = createApiClient({
      baseUrl: this.standInUrl,
      appVersion,
      osVersion,
      fetch: (url, init) =>
        this.phone.state.isAirplaneMode
          ? Promise.reject(new TypeError('Network request failed'))
          : fetch(url, init),
    });
    return { ...this.phone.services, api };
  }
}
