import { convertEvents } from '@/application/alarm/alarm';
import type { HomeSnapshot } from '@/application/home/home-snapshot';
import { problemKindValues, type HomeStatus } from '@/models';
import { buildAlarm, buildDevice, defaultHome } from '@dev/in-memory-api/builders';

import { getHomeSummary, type HomeSummaryInput } from './home-summary-view-model';
import { describeProblems } from './problem-view-model';

const now = new Date('2027-01-09T21:41:12Z');
const device = buildDevice('smokeCo');
const goodStatus: HomeStatus = {
  homeId: defaultHome.id,
  level: 'good',
  problems: [],
  workingDeviceCount: 4,
};
const smoke = buildAlarm(device, 'smoke', { startedAt: '2027-01-09T21:40:00Z' });
const silencedSmoke = buildAlarm(device, 'smoke', { phase: 'silenced' });

function summarizeHome(
  overrides: Partial<HomeSnapshot>,
  freshness: HomeSummaryInput['freshness'] = 'current',
) {
  const snapshot: HomeSnapshot = {
    freshness,
    status: goodStatus,
    devices: [device],
    openAlarms: [],
    ...overrides,
  };
  return getHomeSummary({ ...snapshot, problems: describeProblems(snapshot, 'owner') }, now);
}

it('is green when the server confirms a good status', () => {
  expect(summarizeHome({})).toMatchObject({ tone: 'good', detail: '4 devices are watching' });
});

it.each(['checking', 'unreachable'] as const)(
  'is not green while the status is %s',
  (freshness) => {
    expect(summarizeHome({}, freshness).tone).toBe('neutral');
  },
);

it('shows an open alarm that the status does not list yet', () => {
  expect(summarizeHome({ openAlarms: convertEvents([smoke]) })).toMatchObject({
    tone: 'danger',
    title: 'Smoke',
    detail: 'Kitchen · Smoke alarm',
    statistic: { value: '1 min 12 s ago' },
  });
});

it('shows an alarm of a device ahead of a warning in the status', () => {
  const summary = summarizeHome({
    status: {
      ...goodStatus,
      level: 'warning',
      problems: [{ kind: 'lowBattery', deviceId: device.id }],
    },
    devices: [{ ...device, problems: [{ kind: 'co', hazard: 'co', deviceId: device.id }] }],
  });

  expect(summary.title).toBe('Carbon monoxide');
});

it('keeps a cached alarm red while the server is unreachable', () => {
  expect(summarizeHome({ openAlarms: convertEvents([smoke]) }, 'unreachable').tone).toBe('danger');
});

it('shows a confirmed silence in amber', () => {
  expect(summarizeHome({ openAlarms: convertEvents([silencedSmoke]) })).toMatchObject({
    tone: 'warning',
    eyebrow: 'Alarm silenced',
  });
});

it('shows a cached silence in red', () => {
  expect(summarizeHome({ openAlarms: convertEvents([silencedSmoke]) }, 'unreachable').tone).toBe(
    'danger',
  );
});

it('counts the sounding alarms', () => {
  const openAlarms = convertEvents([smoke, buildAlarm(device, 'co')]);

  expect(summarizeHome({ openAlarms }).eyebrow).toBe('2 alarms sounding');
});

it.each(problemKindValues)('offers a next action for the problem %s', (kind) => {
  const deviceId = kind === 'noWorkingAlarm' ? undefined : device.id;

  const { action } = summarizeHome({
    status: { ...goodStatus, level: 'warning', problems: [{ kind, deviceId }] },
  });

  expect(action?.href).toBe(deviceId ? `/devices/${deviceId}` : '/add-device');
});
