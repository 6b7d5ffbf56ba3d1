import { t } from 'i18next';

import type { Alarm } from '@/application/alarm/alarm';
import { formatList } from '@/content/format-text';
import type { TimelineEntry } from '@/models';
import { isHazard } from '@/models/hazard';

import { describeResolution, getStage, type AlarmContext } from './alarm-view-model';

export interface AlarmNote {
  kind: 'caution' | 'connection' | 'home' | 'members' | 'contacts';
  text: string;
}

function listNames(entries: TimelineEntry[], excludedNames: string[] = []): string[] {
  const names = new Set(entries.flatMap(({ name }) => name ?? []));
  return [...names].filter((name) => !excludedNames.includes(name));
}

function describeMembers({ timeline, userId }: AlarmContext): (string | false)[] {
  const entries = timeline.filter((entry) => entry.userId && entry.userId !== userId);
  const seen = listNames(entries.filter(({ kind }) => kind !== 'notified'));
  const alerted = listNames(
    entries.filter(({ status }) => status === 'sent'),
    seen,
  );
  return [
    seen.length > 0 && t('alarm.notes.seen', { names: formatList(seen), count: seen.length }),
    alerted.length > 0 && t('alarm.notes.alerted', { names: formatList(alerted) }),
  ];
}

function describeContacts({ timeline }: AlarmContext): (string | false)[] {
  const deliveries = timeline.filter(({ isContact }) => isContact);
  const sent = deliveries.filter(({ status }) => status === 'sent');
  const texted = formatList(listNames(sent.filter(({ channel }) => channel === 'sms')));
  const emailed = formatList(listNames(sent.filter(({ channel }) => channel === 'email')));
  const pending = listNames(deliveries.filter(({ status }) => status === 'pending'));

  const singleChannel = texted ? 'texted' : 'emailed';
  const channels = texted && emailed ? 'textedAndEmailed' : singleChannel;
  return [
    sent.length > 0 && t(`alarm.notes.${channels}`, { texted, emailed }),
    pending.length > 0 && t('alarm.notes.pending', { names: formatList(pending) }),
  ];
}

/** Names the people for whom every delivery failed. */
function describeFailures({ timeline, userId }: AlarmContext): string | false {
  const entries = timeline.filter((entry) => entry.isContact || entry.userId !== userId);
  const reached = listNames(entries.filter(({ status }) => status !== 'failed'));
  const failed = listNames(entries, reached);
  return failed.length > 0 && t('alarm.notes.failed', { names: formatList(failed) });
}

function createNotes(kind: AlarmNote['kind'], ...sentences: (string | false | undefined)[]) {
  const text = sentences.filter(Boolean).join(' ');
  return text ? [{ kind, text }] : [];
}

/** What limits the screen's knowledge, and who else knows, most important first. */
export function listAlarmNotes(alarm: Alarm, context: AlarmContext): AlarmNote[] {
  const { type, connectionLost, endedAt } = alarm;
  const { outage, otherHomeName } = context;
  const stage = getStage(alarm, context);
  const isOpenHazard = isHazard(type) && !endedAt;

  return [
    ...createNotes(
      'caution',
      isOpenHazard && stage === 'silenced' && t(`alarm.silenced.advice.${type}`),
    ),
    ...createNotes('connection', outage && t(`alarm.notes.${outage}`)),
    ...createNotes('connection', connectionLost && t('alarm.notes.connectionLost')),
    ...createNotes('home', otherHomeName && t('alarm.notes.otherHome', { name: otherHomeName })),
    ...createNotes('members', stage === 'resolved' && describeResolution(alarm, context)),
    ...createNotes('caution', isOpenHazard && describeFailures(context)),
    ...createNotes('members', ...(isOpenHazard ? describeMembers(context) : [])),
    ...createNotes('contacts', ...describeContacts(context)),
  ];
}
