import { secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';
import { t } from 'i18next';

import type { Alarm } from '@/application/alarm/alarm';
import { eventAppearances } from '@/components/events/event-appearance';
import { formatMeasure } from '@/content/format-measure';
import { joinDetails } from '@/content/format-text';
import { formatTime, formatTimeOrDate } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { TimelineEntry } from '@/models';
import { getThreat } from '@/models/alarm-type';
import { isHazard } from '@/models/hazard';

const NO_BREAK_SPACE = '\u00A0';

export type AlarmStage =
  'sounding' | 'warning' | 'silenced' | 'resolved' | 'deviceRemoved' | 'ended';

export interface AlarmContext {
  now: Date;
  /** Why the server cannot confirm the alarm's state, if it cannot. */
  outage?: 'unreachable' | 'signedOut' | 'notFound';
  atHome?: boolean | null;
  address?: string;
  /** The name of the alarm's home, if the user has another home selected. */
  otherHomeName?: string;
  /** The lowest CO level in the server's `high` band. */
  highCoPpm?: number;
  userId?: string;
  timeline: TimelineEntry[];
}

export type Guidance =
  | { kind: 'steps'; steps: readonly string[] }
  | { kind: 'countdown'; remainingTime: string; author: string }
  | { kind: 'advice'; headline: string; advice: string };

export function getStage(alarm: Alarm, { now, outage }: AlarmContext): AlarmStage {
  const { type, phase, endedAt, silencedUntil } = alarm;
  if (phase === 'resolved' || phase === 'deviceRemoved') return phase;
  if (endedAt) return 'ended';
  if (!isHazard(type)) return 'warning';
  // Without the server, nothing else would report that the silence is over.
  const hasExpired = outage && silencedUntil && isAfter(now, silencedUntil);
  return phase === 'silenced' && !hasExpired ? 'silenced' : 'sounding';
}

/** Never `good`: an alarm that stopped does not show that the home is safe. */
function getTone({ type }: Alarm, stage: AlarmStage): Tone {
  if (stage === 'sounding') return eventAppearances[type].tone;
  return stage === 'ended' && type !== 'co' ? 'neutral' : 'warning';
}

export function getTitle({ type }: Alarm, stage: AlarmStage): string {
  const title = t(`alarm.titles.${type}`);
  if (stage === 'sounding' || stage === 'warning') return title;
  return stage === 'ended'
    ? t(`alarm.endedTitles.${type}`)
    : t(`alarm.phaseTitles.${stage}`, { title });
}

function describeLevel({ type, coPpm, peakValue, endedAt }: Alarm): string | undefined {
  const formatLevel = (value: number) =>
    formatMeasure(type === 'iaqPoor' ? 'tvocPpb' : 'coPpm', value, 'celsius');
  // The last level of an ended alarm is low, and would read as an all-clear.
  if (!endedAt && coPpm !== undefined) return formatLevel(coPpm);
  return peakValue === undefined ? undefined : t('alarm.peak', { value: formatLevel(peakValue) });
}

function describePeriod({ startedAt, endedAt }: Alarm, stage: AlarmStage, now: Date) {
  if (!startedAt) return undefined;
  const start = formatTimeOrDate(startedAt, now);
  if (stage !== 'ended' || !endedAt) return t('alarm.since', { time: start });
  const end = formatTimeOrDate(endedAt, now);
  return start === end ? start : t('alarm.period', { start, end });
}

function describeAuthor(
  action: 'silenced' | 'resolved',
  authorId: string | undefined,
  time: string,
  { userId, timeline }: AlarmContext,
): string {
  if (authorId && authorId === userId) return t(`alarm.${action}.byYou`, { time });
  const name = authorId && timeline.find((entry) => entry.userId === authorId)?.name;
  return name
    ? t(`alarm.${action}.byMember`, { name, time })
    : t(`alarm.${action}.byUnknown`, { time });
}

function getCountdown(alarm: Alarm, context: AlarmContext): Guidance {
  const { now } = context;
  const { silencedAt = now, silencedUntil = now } = alarm;
  // A phone clock that is behind the server's must not lengthen the silence.
  const seconds = Math.max(0, differenceInSeconds(silencedUntil, max([now, silencedAt])));
  const time = formatTime(silencedAt);
  return {
    kind: 'countdown',
    remainingTime: `${Math.floor(seconds / secondsInMinute)}:${String(seconds % secondsInMinute).padStart(2, '0')}`,
    author: alarm.silencedLocally
      ? t('alarm.silenced.atDevice', { time })
      : describeAuthor('silenced', alarm.silencedBy, time, context),
  };
}

function getSteps(alarm: Alarm, { atHome, address, highCoPpm = Infinity }: AlarmContext): Guidance {
  // A device can take an hour to sound at a level that already calls for leaving.
  const isHighCo = alarm.type === 'coElevated' && (alarm.coPpm ?? 0) >= highCoPpm;
  const type = isHighCo ? 'co' : alarm.type;
  const knownPresence = atHome ? 'home' : 'away';
  const presence = typeof atHome === 'boolean' ? knownPresence : 'unknown';
  const options = { returnObjects: true, address: address ?? t('alarm.yourHome') } as const;
  return { kind: 'steps', steps: t(`alarm.steps.${type}.${presence}`, options) };
}

function getGuidance(alarm: Alarm, stage: AlarmStage, context: AlarmContext): Guidance {
  switch (stage) {
    case 'sounding':
    case 'warning':
      return getSteps(alarm, context);
    case 'silenced':
      return getCountdown(alarm, context);
    case 'ended':
      return { kind: 'advice', ...t(`alarm.ended.${alarm.type}`, { returnObjects: true }) };
    case 'resolved':
    case 'deviceRemoved':
      return {
        kind: 'advice',
        headline: t(`alarm.${stage}.headline`),
        advice: t(`alarm.${stage}.${getThreat(alarm.type)}`),
      };
  }
}

export function describeResolution({ resolvedBy, endedAt }: Alarm, context: AlarmContext): string {
  return describeAuthor('resolved', resolvedBy, formatTime(endedAt ?? context.now), context);
}

export function getAlarmView(alarm: Alarm, context: AlarmContext) {
  const stage = getStage(alarm, context);
  const period = describePeriod(alarm, stage, context.now)?.replace(/\s/g, NO_BREAK_SPACE);
  return {
    stage,
    tone: getTone(alarm, stage),
    title: getTitle(alarm, stage),
    location: joinDetails(alarm.room, describeLevel(alarm)),
    source: joinDetails(alarm.deviceName, period),
    guidance: getGuidance(alarm, stage, context),
  };
}
