import type { CoDetection } from '@/application/air/use-co-detection';
import { buildDevice } from '@dev/in-memory-api/builders';

import { getProblemView } from './problem-view-model';

const device = buildDevice('coIaq');
const highCo: CoDetection = {
  deviceId: device.id,
  room: device.room,
  coPpm: 200,
  coBand: 'high',
  at: '2027-01-09T12:00:00Z',
};

it('advises ventilation for elevated carbon monoxide', () => {
  const coDetection = { ...highCo, coPpm: 45, coBand: 'elevated' } as const;

  const view = getProblemView(device, { kind: 'coElevated' }, { coDetection });

  expect(view?.steps[0]).toMatch(/^Open windows/);
});

it('advises evacuation for high carbon monoxide before the device alarms', () => {
  const view = getProblemView(device, { kind: 'coElevated' }, { coDetection: highCo });

  expect(view?.steps[0]).toBe('Get everyone into fresh air now.');
});

it('withholds indoor steps while another device measures high carbon monoxide', () => {
  const coDetection = { ...highCo, deviceId: 'device-other' };

  expect(getProblemView(device, { kind: 'powerLost' }, { coDetection })?.steps).toEqual([]);
});

it.each([
  ['co', /Stay out/],
  ['leak', /Check the area/],
] as const)('gives the steps for an uncleared %s alarm', (hazard, expected) => {
  const openHazard = { hazard, room: device.room };

  const view = getProblemView(device, { kind: 'awaitingClear', hazard }, { openHazard });

  expect(view?.steps.join(' ')).toMatch(expected);
});
