import { hasErrorCode, type ApiTransport } from '../services/api-transport';
import type { TokenStorage } from '../services/phone';

// A phone that leaves home often changes network at that moment, so the first request can fail.
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 3_000;

/** Returns the function that reports a geofence crossing. It needs no React tree and no store. */
export function createCrossingReporter(transport: ApiTransport, tokenStorage: TokenStorage) {
  const latestVerdicts = new Map<string, boolean>();

  return async function reportCrossing(homeId: string, atHome: boolean): Promise<void> {
    latestVerdicts.set(homeId, atHome);
    const token = await tokenStorage.readToken();
    if (!token) return;
    const input = { path: { homeId }, body: { atHome, hasGeofence: true } };

    // A retry must not overwrite the report of a later crossing.
    for (let attempt = 1; latestVerdicts.get(homeId) === atHome; attempt += 1) {
      try {
        await transport.sendRequest('PUT /v1/homes/{homeId}/presence', input, token);
        return;
      } catch (error) {
        const isRetryable =
          hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'unavailable');
        if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  };
}
