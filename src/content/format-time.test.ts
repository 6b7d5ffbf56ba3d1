import { formatAge, formatDate, formatDay, formatDuration } from './format-time';

const now = new Date(2027, 0, 9, 12);

it('reads a calendar date in the local time zone', () => {
  expect(formatDate('2035-03-14')).toBe('Mar 14, 2035');
});

it('adds the year to a day of another year', () => {
  expect(formatDay(new Date(2026, 11, 31), now)).toBe('Thursday, Dec 31, 2026');
});

it.each([
  [59, '59 s'],
  [60, '1 min'],
  [3_600, '1 h'],
  [86_400, '1 day'],
  [518_400, '6 days'],
])('formats %i seconds as "%s"', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});

it('treats a time ahead of the phone clock as now', () => {
  expect(formatAge(new Date(2027, 0, 9, 12, 3), now)).toBe('Just now');
});
