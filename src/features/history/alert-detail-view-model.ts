import type { Href } from 'expo-router';
import { t } from 'i18next';

import {
  formatEventDuration,
  getEventHeading,
  hasDuration,
} from '@/components/events/event-view-model';
import { joinDetails } from '@/content/format-text';
import { formatDate, formatDay, formatTime } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { DeviceEvent, TimelineEntry } from '@/models';
import { isAlarmType } from '@/models/alarm-type';
import { isHazard } from '@/models/hazard';

import { listTimelineSteps } from './timeline-view-model';

function getAlertState(event: DeviceEvent): { tone: Tone; eyebrow: string } {
  const { startedAt, endedAt, phase } = event;
  if (!hasDuration(event)) return { tone: 'neutral', eyebrow: event.deviceName };
  if (phase === 'resolved') return { tone: 'warning', eyebrow: t('history.detail.notCleared') };
  if (phase === 'deviceRemoved') {
    return { tone: 'warning', eyebrow: t('history.detail.neverCleared') };
  }
  if (!endedAt) return { tone: getEventHeading(event).tone, eyebrow: t('history.detail.ongoing') };

  const duration = formatEventDuration(startedAt, endedAt);
  return { tone: 'neutral', eyebrow: t('history.detail.ended', { duration }) };
}

export function getAlertPanel(event: DeviceEvent, now: Date) {
  const { room, startedAt } = event;
  return {
    ...getAlertState(event),
    title: getEventHeading(event).title,
    detail: joinDetails(room, `${formatDay(startedAt, now)}, ${formatTime(startedAt)}`),
  };
}

/** The next step for an Event that still needs attention or has a clip. */
export function getAlertAction(event: DeviceEvent): { label: string; href: Href } | undefined {
  const { id, type, endedAt, phase } = event;
  if (event.clipDurationSeconds !== undefined) {
    return { label: t('history.detail.playClip'), href: `/clips/${id}` };
  }
  if (!isAlarmType(type) || (endedAt && phase !== 'resolved')) return undefined;
  const label = t(isHazard(type) ? 'history.detail.openAlarm' : 'history.detail.whatToDo');
  return { label, href: `/alarm/${id}` };
}

/** A plain-text record of the Event, for a landlord, an insurer or a family member. */
export function formatAlertRecord(event: DeviceEvent, entries: TimelineEntry[]): string {
  // The reader is someone else, so nobody is called "You".
  const steps = listTimelineSteps(event, entries, undefined);
  const heading = joinDetails(
    t('common.appName'),
    getEventHeading(event).title,
    event.room,
    formatDate(event.startedAt),
  );
  return [
    heading,
    ...steps.map(({ time, title, detail }) => joinDetails(time, title, detail)),
  ].join('\n');
}
