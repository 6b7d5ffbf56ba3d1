import { formatDay } from '@/content/format-time';
import type { DeviceEvent } from '@/models';

interface DaySection {
  key: string;
  title: string;
  data: DeviceEvent[];
}

/** Groups `events`, which are ordered by start time, by the phone's calendar day. */
export function groupEventsByDay(events: DeviceEvent[], now: Date): DaySection[] {
  const sections: DaySection[] = [];
  for (const event of events) {
    const key = new Date(event.startedAt).toDateString();
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(event);
    else sections.push({ key, title: formatDay(event.startedAt, now), data: [event] });
  }
  return sections;
}
