import type { Device } from '@/models';
import { buildDevice } from '@dev/in-memory-api/builders';

import { getServiceLife, listHealthRows } from './health-view-model';

const now = new Date(2027, 0, 9, 12);

function getValues(device: Device) {
  return Object.fromEntries(listHealthRows(device, now).map(({ title, value }) => [title, value]));
}

it('lists the battery, signal and last test', () => {
  const lastTest = { result: 'passed', at: new Date(2027, 0, 3, 11).toISOString() } as const;

  expect(getValues(buildDevice('smokeCo', { lastTest }))).toEqual({
    Battery: '96%',
    Signal: 'Strong',
    'Last test': 'Passed · Jan 3',
  });
});

it('lists the power source of a mains-powered device', () => {
  expect(getValues(buildDevice('coIaq', { onMainsPower: false })).Power).toBe('On backup battery');
});

it.each([
  [undefined, 'Not reported'],
  [0, '0%'],
])('shows the battery level %s as %s', (batteryPct, expected) => {
  expect(getValues(buildDevice('smokeCo', { batteryPct })).Battery).toBe(expected);
});

it('marks the power source of a disconnected device as old', () => {
  const device = buildDevice('coIaq', { onMainsPower: true, connectionLost: true });

  expect(listHealthRows(device, now)[0]?.subtitle).toBe('At its last check-in');
});

it('hides the last signal strength of a disconnected device', () => {
  expect(getValues(buildDevice('smokeCo', { connectionLost: true })).Signal).toBe('No connection');
});

it.each([
  ['2035-03-14', '8 years, 2 months left'],
  ['2037-01-09', '10 years left'],
  ['2027-02-08', '30 days left'],
  ['2027-01-10', '1 day left'],
  ['2027-01-09', 'Less than a day left'],
])('describes the replace-by date %s as "%s"', (replaceBy, expected) => {
  expect(getServiceLife(buildDevice('smokeCo'), replaceBy, now).title).toBe(expected);
});

it('ends the service life when the server reports the end of life', () => {
  const device = buildDevice('smokeCo', { problems: [{ kind: 'endOfLife' }] });

  expect(getServiceLife(device, '2027-01-10', now)).toMatchObject({
    usedFraction: 1,
    tone: 'danger',
  });
});
