import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_NAMES = new Set(['app:///index.android.bundle', 'app:///main.jsbundle']);
const NATIVE_PLATFORMS = new Set(['java', 'cocoa']);

/**
 * Returns only the fields of `event` that cannot contain a URL or page text: error types, code locations and the
 * versions of the app and device. Returns `null`, which drops the event, if it has no exception.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent | null {
  if (event.exception?.values === undefined) {
    return null;
  }
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app: event.contexts?.app, device: event.contexts?.device, os: event.contexts?.os },
    exception: { values: event.exception.values.map(redactException) },
  };
}

/** Omits `value`, the error's message, because messages name the values that caused them. */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return { type, mechanism, stacktrace: { frames: stacktrace?.frames?.filter(isCodeFrame) } };
}

/** `error.stack` starts with the message, and Sentry parses a message line that contains a URL as a frame. */
function isCodeFrame({ filename = '', platform = '' }: StackFrame): boolean {
  return BUNDLE_FILE_NAMES.has(filename) || NATIVE_PLATFORMS.has(platform);
}
