import type { ScreenTimeGateway } from '../../src/services/screenTime/ScreenTimeGateway';
import type {
  DateKey,
  Timestamp,
  Unsubscribe,
} from '../../src/types/primitives';
import type {
  AppPickerRequest,
  AppSelection,
  AuthorizationResult,
  AuthorizationStatus,
  DailyUsage,
  ScreenTimeEvent,
  ShieldPolicy,
} from '../../src/types/screenTime';
import type { FakeExtensions } from './FakeExtensions';
import type { PhoneStore } from './PhoneStore';

export class FakeScreenTimeGateway implements ScreenTimeGateway {
  /** The number of `applyPolicy` calls that had to register an activity. */
  registrationCount = 0;

  constructor(
    private readonly store: PhoneStore,
    private readonly extensions: FakeExtensions,
  ) {}

  async getAuthorizationStatus(
    wasApproved: boolean,
  ): Promise<AuthorizationStatus> {
    const { authorizationStatus } = this.store.state;
    return wasApproved && authorizationStatus !== 'approved'
      ? 'denied'
      : authorizationStatus;
  }

  async requestAuthorization(): Promise<AuthorizationResult> {
    const { authorizationStatus, authorizationError, isAirplaneMode } =
      this.store.state;
    if (authorizationStatus === 'approved') {
      return 'approved';
    }
    if (authorizationError !== null || isAirplaneMode) {
      return authorizationError ?? 'networkError';
    }
    const result = (await this.store.showPrompt('authorization'))
      ? 'approved'
      : 'denied';
    this.store.update({ authorizationStatus: result });
    return result;
  }

  presentAppPicker(request: AppPickerRequest): Promise<AppSelection | null> {
    return this.store.showAppPicker(request);
  }

  async applyPolicy(policy: ShieldPolicy): Promise<void> {
    if (!this.requiresRegistration(policy)) {
      this.store.update({ policy });
      this.extensions.reconcileShield();
      return;
    }
    const { authorizationStatus, isRegistrationFailing } = this.store.state;
    if (authorizationStatus !== 'approved' || isRegistrationFailing) {
      throw new Error(
        `startMonitoring failed with authorizationStatus "${authorizationStatus}"`,
      );
    }
    this.registrationCount += 1;
    this.store.update({ policy, isMonitoring: true });
    // Starting inside an interval fires a callback and replays the passed thresholds.
    this.extensions.runMonitorCallback('thresholdReached');
  }

  async clearPolicy(): Promise<void> {
    this.store.update({ policy: null, isMonitoring: false });
    this.extensions.reconcileShield();
  }

  async isMonitoring(): Promise<boolean> {
    return this.store.state.isMonitoring;
  }

  async getDailyUsage(sinceDate: DateKey): Promise<DailyUsage[]> {
    return Object.entries(this.store.state.usageFiles)
      .filter(([date]) => date >= sinceDate)
      .map(([date, samples]) => ({ date, samples }))
      .sort((a, b) => (a.date < b.date ? -1 : 1));
  }

  async consumeUnlockRequest(): Promise<Timestamp | null> {
    return this.extensions.consumeUnlockRequest();
  }

  async eraseData(): Promise<void> {
    this.store.update({
      policy: null,
      isMonitoring: false,
      isShielded: false,
      usageFiles: {},
      unlockRequestedAt: null,
      notifications: [],
    });
  }

  onEvent(listener: (event: ScreenTimeEvent) => void): Unsubscribe {
    return this.extensions.events.subscribe(listener);
  }

  private requiresRegistration({
    selectionToken,
    unlockWindow,
  }: ShieldPolicy): boolean {
    const { policy, isMonitoring } = this.store.state;
    const hasNewWindow =
      unlockWindow !== null &&
      unlockWindow.endsAt !== policy?.unlockWindow?.endsAt;
    return (
      !isMonitoring || selectionToken !== policy?.selectionToken || hasNewWindow
    );
  }
}
