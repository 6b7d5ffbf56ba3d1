import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/application/services/phone';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });

  return { reportError: (error) => void Sentry.captureException(error) };
}
