import { getEmergencyNumber } from './emergency-number';

it.each([
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['DE', '112'],
  [undefined, '112'],
])('gives the number of the region %s', (regionCode, expected) => {
  expect(getEmergencyNumber(regionCode)).toBe(expected);
});
