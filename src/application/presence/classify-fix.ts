import type { Coordinates, Geofence, LocationFix } from '../services/location';

const EARTH_RADIUS_M = 6_371_000;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** `undecided` means that the accuracy circle of `fix` crosses the edge of `home`. */
export function classifyFix(fix: LocationFix, home: Geofence): 'home' | 'away' | 'undecided' {
  const distanceM = measureDistanceM(fix, home);
  if (distanceM + fix.accuracyM <= home.radiusM) return 'home';
  if (distanceM - fix.accuracyM > home.radiusM) return 'away';
  return 'undecided';
}
