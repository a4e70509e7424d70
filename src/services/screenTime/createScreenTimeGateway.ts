import * as v from 'valibot';
import { TimestampSchema } from '../../types/primitives';
import {
  AppSelectionSchema,
  AuthorizationResultSchema,
  AuthorizationStatusSchema,
  DailyUsageSchema,
  ScreenTimeEventSchema,
} from '../../types/screenTime';
import NativeScreenTime from './NativeScreenTime';
import type { ScreenTimeGateway } from './ScreenTimeGateway';

export function createScreenTimeGateway(): ScreenTimeGateway {
  return {
    async getAuthorizationStatus(wasApproved) {
      const status = await NativeScreenTime.getAuthorizationStatus(wasApproved);
      return v.parse(AuthorizationStatusSchema, status);
    },

    async requestAuthorization() {
      const result = await NativeScreenTime.requestAuthorization();
      return v.parse(AuthorizationResultSchema, result);
    },

    async presentAppPicker(request) {
      const requestJson = JSON.stringify(request);
      const json = await NativeScreenTime.presentAppPicker(requestJson);
      return v.parse(v.nullable(AppSelectionSchema), JSON.parse(json));
    },

    applyPolicy: policy => NativeScreenTime.applyPolicy(JSON.stringify(policy)),

    clearPolicy: () => NativeScreenTime.clearPolicy(),

    async isMonitoring() {
      return v.parse(v.boolean(), await NativeScreenTime.isMonitoring());
    },

    async getDailyUsage(sinceDate) {
      const json = await NativeScreenTime.getDailyUsage(sinceDate);
      return v.parse(v.array(DailyUsageSchema), JSON.parse(json));
    },

    async consumeUnlockRequest() {
      const json = await NativeScreenTime.consumeUnlockRequest();
      return v.parse(v.nullable(TimestampSchema), JSON.parse(json));
    },

    eraseData: () => NativeScreenTime.eraseData(),

    onEvent(listener) {
      const subscription = NativeScreenTime.onEvent(event => {
        // An exception in a native event's listener is fatal, so an unknown name is dropped.
        if (v.is(ScreenTimeEventSchema, event)) {
          listener(event);
        }
      });
      return () => subscription.remove();
    },
  };
}
