import type { Tone } from '@/design-system';
import type { AirBand, CoBand } from '@/models';

export const bandTones: Record<AirBand, Tone> = {
  good: 'good',
  moderate: 'warning',
  poor: 'danger',
};

export const coBandTones: Record<CoBand, Tone> = {
  none: 'good',
  low: 'warning',
  elevated: 'warning',
  high: 'danger',
};

/** Turns `good` grey unless `canSayGood` is true. A problem always keeps its colour. */
export function getConfirmedTone(tone: Tone, canSayGood: boolean): Tone {
  return tone === 'good' && !canSayGood ? 'neutral' : tone;
}
