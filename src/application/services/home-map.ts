import type { Coordinates } from './location';

/** A map that fills its parent and shows the home's pin and radius. */
export interface HomeMapProps {
  pin?: Coordinates;
  radiusM: number;
  onPinChange: (pin: Coordinates) => void;
}
