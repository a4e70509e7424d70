import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Structured values cross as JSON, so that Swift's `Codable` types define the wire format. */
export interface Spec extends TurboModule {
  getAuthorizationStatus(wasApproved: boolean): Promise<string>;
  requestAuthorization(): Promise<string>;
  /** Resolves the JSON of an `AppSelection`, or of null. */
  presentAppPicker(requestJson: string): Promise<string>;
  applyPolicy(policyJson: string): Promise<void>;
  clearPolicy(): Promise<void>;
  isMonitoring(): Promise<boolean>;
  /** Resolves the JSON of a `DailyUsage` array. */
  getDailyUsage(sinceDate: string): Promise<string>;
  /** Resolves the JSON of a `Timestamp`, or of null. */
  consumeUnlockRequest(): Promise<string>;
  eraseData(): Promise<void>;
  readonly onEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TilmorrowScreenTime');
