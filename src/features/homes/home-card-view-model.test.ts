import { convertEvents } from '@/application/alarm/alarm';
import type { HomeSnapshot } from '@/application/home/home-snapshot';
import type { HomeStatus } from '@/models';
import { buildAlarm, buildDevice, defaultHome } from '@dev/in-memory-api/builders';

import { getHomeCardStatus } from './home-card-view-model';

const goodStatus: HomeStatus = {
  homeId: defaultHome.id,
  level: 'good',
  problems: [],
  workingDeviceCount: 1,
};
const smokeAlarm = buildAlarm(buildDevice('smokeCo'), 'smoke');

function getStatus(overrides: Partial<HomeSnapshot>) {
  return getHomeCardStatus({
    status: goodStatus,
    devices: [],
    openAlarms: [],
    freshness: 'current',
    ...overrides,
  });
}

it('is green for a confirmed good status', () => {
  expect(getStatus({})).toEqual({ tone: 'good', label: 'All clear' });
});

it.each([
  ['checking', 'Checking…'],
  ['unreachable', 'Can’t check'],
] as const)('is neutral while a good status is %s', (freshness, label) => {
  expect(getStatus({ freshness })).toEqual({ tone: 'neutral', label });
});

it('is neutral for a home without devices', () => {
  expect(getStatus({ status: { ...goodStatus, level: 'inactive' } }).tone).toBe('neutral');
});

it('shows an alarm that the status does not include yet', () => {
  expect(getStatus({ openAlarms: convertEvents([smokeAlarm]) })).toEqual({
    tone: 'danger',
    label: 'Smoke',
  });
});

it('shows a device problem that the status does not include yet', () => {
  const devices = [buildDevice('smokeCo', { problems: [{ kind: 'fault' }] })];

  expect(getStatus({ devices })).toEqual({ tone: 'warning', label: 'Device fault' });
});

it('keeps a cached alarm red', () => {
  const actual = getStatus({ openAlarms: convertEvents([smokeAlarm]), freshness: 'unreachable' });

  expect(actual).toEqual({ tone: 'danger', label: 'Smoke · last known' });
});

it('puts a hazard before a warning from another source', () => {
  const actual = getStatus({
    status: { ...goodStatus, level: 'warning', problems: [{ kind: 'lowBattery' }] },
    devices: [buildDevice('leakFreeze', { problems: [{ kind: 'leak' }, { kind: 'lowBattery' }] })],
  });

  expect(actual).toEqual({ tone: 'danger', label: 'Water leak · 1 more' });
});
