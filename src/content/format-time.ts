import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

/** A `Date`, an RFC 3339 time or a calendar date such as `2035-03-14`. */
type DateValue = Date | string;

// Intl follows the 12-hour or 24-hour clock of the phone's locale.
const minuteFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const secondFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
});

// `new Date` would read a calendar date as UTC, which is the day before in the Americas.
function parseDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** "9:40 PM" */
export function formatTime(value: DateValue): string {
  return minuteFormat.format(parseDate(value));
}

/** "9:40:02 PM" */
export function formatPreciseTime(value: DateValue): string {
  return secondFormat.format(parseDate(value));
}

/** "Mar 14, 2035" */
export function formatDate(value: DateValue): string {
  return format(parseDate(value), 'MMM d, yyyy');
}

/** "Jan 3", with the year if it is not the year of `now`. */
export function formatShortDate(value: DateValue, now: Date): string {
  const date = parseDate(value);
  return isSameYear(date, now) ? format(date, 'MMM d') : formatDate(date);
}

/** "Today", "Yesterday" or "Thursday, Jan 7" */
export function formatDay(value: DateValue, now: Date): string {
  const date = parseDate(value);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return t('common.time.today');
  if (dayCount === 1) return t('common.time.yesterday');
  return `${format(date, 'EEEE')}, ${formatShortDate(date, now)}`;
}

/** "8:52 PM" on the day of `now`, else "Jan 3". */
export function formatTimeOrDate(value: DateValue, now: Date): string {
  return isSameDay(parseDate(value), now) ? formatTime(value) : formatShortDate(value, now);
}

/** The largest whole unit: "42 s", "4 min", "3 h" or "6 days". */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds < secondsInMinute) {
    return t('common.time.seconds', { count: Math.max(0, totalSeconds) });
  }
  if (totalSeconds < secondsInHour) {
    return t('common.time.minutes', { count: Math.floor(totalSeconds / secondsInMinute) });
  }
  if (totalSeconds < secondsInDay) {
    return t('common.time.hours', { count: Math.floor(totalSeconds / secondsInHour) });
  }
  return t('common.time.days', { count: Math.floor(totalSeconds / secondsInDay) });
}

/** "Just now", "2 min ago" or "6 days ago" */
export function formatAge(value: DateValue, now: Date): string {
  const ageSeconds = differenceInSeconds(now, parseDate(value));
  if (ageSeconds < secondsInMinute) return t('common.time.justNow');
  return t('common.time.ago', { duration: formatDuration(ageSeconds) });
}

/** As `formatAge`, with seconds during the first hour: "1 min 12 s ago". */
export function formatPreciseAge(value: DateValue, now: Date): string {
  const ageSeconds = differenceInSeconds(now, parseDate(value));
  const parts = [formatDuration(ageSeconds)];
  if (ageSeconds >= secondsInMinute && ageSeconds < secondsInHour) {
    parts.push(formatDuration(ageSeconds % secondsInMinute));
  }
  return t('common.time.ago', { duration: parts.join(' ') });
}
