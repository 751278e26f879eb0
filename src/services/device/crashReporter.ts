import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../Services';
import { redactEvent } from './redactEvent';

/** Without `sentryDsn`, Sentry is not started and errors go only to the device log. */
export function createCrashReporter(sentryDsn: string | null): CrashReporter {
  if (sentryDsn === null) {
    return { reportError: error => console.error(error) };
  }
  // `beforeSend` does not see native crashes, so the other options keep URLs out of the native SDKs.
  // The sample rates are omitted because even 0 installs tracing and replay.
  init({
    dsn: sentryDsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  return { reportError: error => captureException(error) };
}
