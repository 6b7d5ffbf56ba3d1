import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';

import type { CrashReporter } from '@/application/services/phone';

/** Drops the message, which can quote any input: a network name, a link or a response body. */
function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  // The stack parser also reads a line of a message that contains a URL as a frame without a position.
  const frames = stacktrace?.frames?.filter(({ lineno }) => lineno !== undefined);
  return { type, mechanism, stacktrace: frames && { frames } };
}

/**
 * An allowlist, because no pattern recognises a password. It keeps the code location, the release
 * and the phone's model, and omits breadcrumbs, the current URL, the user and extra data.
 */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  const { os, device } = event.contexts ?? {};

  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os, device: { manufacturer: device?.manufacturer, model: device?.model } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}

/** Without `dsn` the SDK is never started, and reporting does nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      beforeSend: sanitizeEvent,
      // The native SDKs send their own events without `beforeSend`. Their breadcrumbs hold URLs,
      // and their crash reports hold exception messages.
      maxBreadcrumbs: 0,
      enableNativeCrashHandling: false,
    });
  }

  return { reportError: (error) => void captureException(error) };
}
