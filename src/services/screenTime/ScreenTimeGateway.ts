import type { DateKey, Timestamp, Unsubscribe } from '../../types/primitives';
import type {
  AppPickerRequest,
  AppSelection,
  AuthorizationResult,
  AuthorizationStatus,
  DailyUsage,
  ScreenTimeEvent,
  ShieldPolicy,
} from '../../types/screenTime';

export interface ScreenTimeGateway {
  /**
   * Resolves `approved` only after a probe activity confirms it, and `denied` when iOS reports
   * that status or refuses the probe. With `wasApproved`, it first waits up to 5 s for the status
   * to settle, and `notDetermined` means that the check was inconclusive.
   */
  getAuthorizationStatus(wasApproved: boolean): Promise<AuthorizationStatus>;
  requestAuthorization(): Promise<AuthorizationResult>;
  /** Resolves null when the picker is cancelled. A selection can be empty. */
  presentAppPicker(request: AppPickerRequest): Promise<AppSelection | null>;
  /**
   * Stores the policy, registers only the activities that are missing, changed or invalid, and
   * reconciles the shield. On rejection, the previous policy is still in force.
   */
  applyPolicy(policy: ShieldPolicy): Promise<void>;
  /** Removes the policy, the activities, the shield and the limit warning. Usage stays. */
  clearPolicy(): Promise<void>;
  /** Whether iOS has a valid usage activity registered. */
  isMonitoring(): Promise<boolean>;
  /** Resolves one entry per usage file from `sinceDate` on, oldest first. A read error rejects. */
  getDailyUsage(sinceDate: DateKey): Promise<DailyUsage[]>;
  /** Resolves the time of the last "Ask for time" press on the shield, once. */
  consumeUnlockRequest(): Promise<Timestamp | null>;
  /** Removes the policy, activities, shield, usage and notifications, in that order. */
  eraseData(): Promise<void>;
  onEvent(listener: (event: ScreenTimeEvent) => void): Unsubscribe;
}
