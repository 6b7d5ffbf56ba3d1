import type { Coordinates, LocationService } from '@/application/services/location';

/** `declined` can be requested again in the app; `denied` needs the phone's settings. */
export type LocationProblem = 'declined' | 'denied' | 'unavailable' | 'approximate';

interface LocateResult {
  pin?: Coordinates;
  problem?: LocationProblem;
}

/** Requests permission and takes one fix. A fix less accurate than `radiusM` is `approximate`. */
export async function locateHome(
  location: LocationService,
  radiusM: number,
): Promise<LocateResult> {
  try {
    const permission = await location.requestForegroundPermission();
    if (permission === 'denied') return { problem: 'denied' };
    if (permission === 'undetermined') return { problem: 'declined' };

    const { lat, lon, accuracyM } = await location.getFix();
    return { pin: { lat, lon }, problem: accuracyM > radiusM ? 'approximate' : undefined };
  } catch {
    return { problem: 'unavailable' };
  }
}
