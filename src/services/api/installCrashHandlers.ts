import type { ApiClient } from './ApiClient';

// React Native declares this global without its members.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Reports uncaught errors and unhandled rejections. React passes render errors to neither. */
export function installCrashHandlers(api: ApiClient): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error: unknown, isFatal) => {
    const pendingReport = api.reportCrash(error);
    // In a release build, defaultHandler terminates the process on a fatal error.
    if (isFatal && !__DEV__) {
      await pendingReport;
    }
    defaultHandler(error, isFatal);
  });

  // Hermes has one rejection tracker. React Native uses it for LogBox in development only.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => api.reportCrash(reason),
    });
  }
}
