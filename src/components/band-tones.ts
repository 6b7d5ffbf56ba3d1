import type { Tone } from '@/design-system';
import type { AirBand } from '@/models';

export const bandTones: Record<AirBand, Tone> = {
  good: 'good',
  moderate: 'warning',
  poor: 'danger',
};
