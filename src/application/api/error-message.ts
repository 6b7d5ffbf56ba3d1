import { t } from 'i18next';

import { ApiError } from '../services/api-transport';

/** The user's wording for a failure. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${error instanceof ApiError ? error.code : 'internal'}`);
}
