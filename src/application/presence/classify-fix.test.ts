import { classifyFix } from './classify-fix';

const METERS_PER_DEGREE = 111_195;
const home = { id: 'home', lat: 40, lon: -74, radiusM: 150 };

it.each([
  [0, 150, 'home'],
  [130, 15, 'home'],
  [140, 15, 'undecided'],
  [160, 15, 'undecided'],
  [170, 15, 'away'],
  [0, 400, 'undecided'],
  [5_000, 3_000, 'away'],
  [5_000, Infinity, 'undecided'],
])('classifies a fix %d m away with accuracy %d m as %s', (distanceM, accuracyM, expected) => {
  const fix = { lat: home.lat + distanceM / METERS_PER_DEGREE, lon: home.lon, accuracyM };

  expect(classifyFix(fix, home)).toBe(expected);
});

it('measures across the antimeridian', () => {
  expect(classifyFix({ lat: 40, lon: -179.9999, accuracyM: 10 }, { ...home, lon: 179.9999 })).toBe(
    'home',
  );
});
