import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { formatShortDate } from './format-time';

const hourFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });

/** "7 PM", or "19" on a phone with a 24-hour clock. */
export function formatHour(time: Date): string {
  return hourFormat.format(time);
}

/** "Dec 28 – Jan 3", with the year if the week does not end in the year of `now`. */
export function formatWeek(weekStart: string, now: Date): string {
  const monday = parseISO(weekStart);
  return `${formatShortDate(monday, monday)} – ${formatShortDate(addDays(monday, 6), now)}`;
}
