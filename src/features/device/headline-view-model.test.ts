import { buildDevice, buildReading } from '@dev/in-memory-api/builders';

import { getHeadline, getLightTone, getStatusLine } from './headline-view-model';

const smokeAlarm = buildDevice('smokeCo');

it.each([
  ['smokeCo', 'No smoke or CO'],
  ['leakFreeze', 'No leak or freeze risk'],
] as const)('rules out the hazards of a healthy %s', (model, expected) => {
  expect(getHeadline(buildDevice(model), undefined, 'current')).toBe(expected);
});

it.each([
  ['awaitingClear', 'Not clear yet'],
  ['coElevated', 'Carbon monoxide detected'],
  ['fault', 'May not protect you'],
  ['testFailed', 'May not protect you'],
  ['testNotConfirmed', 'May not protect you'],
  ['endOfLife', 'May not protect you'],
] as const)('rules out no hazard with the problem %s', (kind, expected) => {
  expect(getHeadline({ ...smokeAlarm, problems: [{ kind }] }, undefined, 'current')).toBe(expected);
});

it('rules out no hazard for a device that stopped reporting', () => {
  const device = { ...smokeAlarm, connectionLost: true };

  expect(getHeadline(device, undefined, 'current')).toBe('Not reporting');
});

it('rules out no hazard on cached data', () => {
  expect(getHeadline(smokeAlarm, undefined, 'unreachable')).toBe('Can’t check');
});

it('does not rule out carbon monoxide at 1 ppm', () => {
  const reading = buildReading({ coPpm: 1, coBand: 'low' });

  expect(getHeadline(smokeAlarm, reading, 'current')).toBe('Carbon monoxide detected');
});

it('does not light the illustration green at 1 ppm', () => {
  expect(getLightTone('good', buildReading({ coPpm: 1, coBand: 'low' }))).toBe('warning');
});

it('joins the status and the age of the last check-in', () => {
  const device = { ...smokeAlarm, lastSeenAt: '2027-01-09T12:00:00Z' };

  expect(getStatusLine(device, 'current', new Date('2027-01-09T12:02:10Z'))).toEqual({
    label: 'Online · 2 min ago',
    tone: 'good',
  });
});
