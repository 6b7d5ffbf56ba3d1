import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const hourFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });

/** "7 PM", or "19" on a phone with a 24-hour clock. */
export function formatHour(time: Date): string {
  return hourFormat.format(time);
}

/** "Jan 4–10" or "Dec 28 – Jan 3", with the year if the week does not end in the year of `now`. */
export function formatWeek(weekStart: string, now: Date): string {
  const monday = parseISO(weekStart);
  const sunday = addDays(monday, 6);
  const end = format(sunday, isSameMonth(monday, sunday) ? '–d' : ' – MMM d');
  const year = isSameYear(sunday, now) ? '' : format(sunday, ', yyyy');
  return format(monday, 'MMM d') + end + year;
}
