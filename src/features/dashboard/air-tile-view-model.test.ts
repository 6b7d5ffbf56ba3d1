import { addMinutes } from 'date-fns/addMinutes';

import { buildReading } from '@dev/in-memory-api/builders';

import { getAirTile } from './air-tile-view-model';

const now = new Date();
const input = {
  room: 'Bedroom',
  reading: buildReading(),
  canSayGood: true,
  unit: 'celsius',
} as const;

it('rates current air', () => {
  expect(getAirTile(input, now)).toEqual({
    tone: 'good',
    title: 'Air quality is good',
    subtitle: '21.4 °C · 46% · TVOC 142 ppb',
  });
});

it('does not call the air good during an alarm', () => {
  expect(getAirTile({ ...input, canSayGood: false }, now).title).toBe('Air in the Bedroom');
});

it('greys an old reading and gives its age', () => {
  const tile = getAirTile(input, addMinutes(input.reading.at, 45));

  expect(tile).toMatchObject({ tone: 'neutral', subtitle: expect.stringContaining('45 min ago') });
});

it('spells out carbon monoxide when it decides the band', () => {
  const reading = buildReading({ coPpm: 12, airBand: 'moderate', worstMeasure: 'coPpm' });

  expect(getAirTile({ ...input, reading }, now).subtitle).toContain('Carbon monoxide 12 ppm');
});
