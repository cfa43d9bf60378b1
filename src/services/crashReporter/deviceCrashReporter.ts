import { requireNativeModule } from 'expo';

import { redactError } from './crashReport';
import type { CrashReporter } from './CrashReporter';

/** The native module is in modules/basin-crash-reporter. */
export function createDeviceCrashReporter(): CrashReporter {
  return requireNativeModule<CrashReporter>('BasinCrashReporter');
}

/**
 * React Native turns an uncaught error into a native crash that quotes its message, and Crashlytics
 * uploads that crash. After this call, the message goes only to the device's console.
 */
export function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    console.error(error);
    handleError(redactError(error), isFatal);
  });
}
