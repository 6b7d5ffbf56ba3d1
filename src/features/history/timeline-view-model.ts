import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import { eventAppearances, type Appearance } from '@/components/events/event-appearance';
import { getEventHeading } from '@/components/events/event-view-model';
import { formatList, joinDetails } from '@/content/format-text';
import { formatPreciseTime, formatShortDate, formatTime } from '@/content/format-time';
import type { DeviceEvent, TimelineEntry } from '@/models';
import { isHazard } from '@/models/hazard';

interface StepContent extends Appearance {
  title: string;
  detail?: string;
}

export interface TimelineStep extends StepContent {
  time: string;
}

/** An entry with the names of everyone that it stands for. */
interface EntryGroup {
  entry: TimelineEntry;
  names: string[];
}

const SAME_NOTIFICATION_SECONDS = 30;

const channelIcons = { push: BellRing, sms: MessageSquare, email: Mail };
const deliveryTones = { pending: 'neutral', sent: 'info', failed: 'danger' } as const;

function isSameNotification(first: TimelineEntry, second: TimelineEntry): boolean {
  const fields = ['kind', 'channel', 'status', 'reason', 'isContact'] as const;
  return (
    first.kind === 'notified' &&
    fields.every((field) => first[field] === second[field]) &&
    differenceInSeconds(second.at, first.at) <= SAME_NOTIFICATION_SECONDS
  );
}

function groupEntries(entries: TimelineEntry[], currentUserId: string | undefined): EntryGroup[] {
  const groups: EntryGroup[] = [];
  for (const entry of entries) {
    let group = groups.find((other) => isSameNotification(other.entry, entry));
    if (!group) {
      group = { entry, names: [] };
      groups.push(group);
    }
    if (entry.userId && entry.userId === currentUserId)
      group.names.unshift(t('history.timeline.you'));
    else group.names.push(entry.name ?? t('history.timeline.formerMember'));
  }
  return groups;
}

function describeStart({ type, deviceName, room }: DeviceEvent): StepContent {
  const typeLabel =
    type === 'test' ? t('history.timeline.testStarted') : t(`history.types.${type}`);
  const title = isHazard(type) ? t('history.timeline.detected', { type: typeLabel }) : typeLabel;
  return { ...eventAppearances[type], title, detail: `${deviceName}, ${room}` };
}

function describeEnd(event: DeviceEvent): StepContent {
  if (event.testResult) return getEventHeading(event);
  if (event.phase === 'deviceRemoved') {
    return { icon: Trash, tone: 'neutral', title: t('history.timeline.deviceRemoved') };
  }
  // A carbon monoxide alarm that stopped does not show that the home is safe.
  const tone = event.type === 'co' ? 'neutral' : 'good';
  return { icon: Check, tone, title: t(`history.timeline.endings.${event.type}`) };
}

function describeDelivery({ entry, names }: EntryGroup): StepContent {
  const { channel = 'push', status = 'pending', reason = 'detected', isContact } = entry;
  return {
    icon: channelIcons[channel],
    tone: deliveryTones[status],
    title: t(`history.timeline.deliveries.${channel}.${status}`),
    detail: joinDetails(
      formatList(names),
      isContact && t('history.timeline.emergencyContact', { count: names.length }),
      reason !== 'detected' && t(`history.timeline.reasons.${reason}`),
    ),
  };
}

function describeGroup(group: EntryGroup, event: DeviceEvent): StepContent {
  const { kind, atHome, silencedLocally } = group.entry;
  const name = formatList(group.names);

  switch (kind) {
    case 'detected':
      return describeStart(event);
    case 'notified':
      return describeDelivery(group);
    case 'opened': {
      const detail = atHome ? t('history.timeline.openedAtHome') : undefined;
      return { icon: Eye, tone: 'neutral', title: t('history.timeline.opened', { name }), detail };
    }
    case 'silenced':
      return {
        icon: VolumeOff,
        tone: 'warning',
        title: silencedLocally
          ? t('history.timeline.silencedLocally')
          : t('history.timeline.silenced', { name }),
        detail: t(
          silencedLocally
            ? 'history.timeline.silencedLocallyDetail'
            : 'history.timeline.silenceConfirmed',
        ),
      };
    case 'silenceRefused':
    case 'silenceNotConfirmed': {
      const title = t('history.timeline.silenceAttempt', { name });
      return { icon: Volume2, tone: 'warning', title, detail: t(`history.timeline.${kind}`) };
    }
    case 'silenceEnded':
    case 'reopened': {
      const title = t('history.timeline.soundedAgain');
      return { icon: Volume2, tone: 'danger', title, detail: t(`history.timeline.${kind}`) };
    }
    case 'resolved':
      return { icon: UserCheck, tone: 'neutral', title: t('history.timeline.resolved', { name }) };
    case 'ended':
      return describeEnd(event);
  }
}

/** The steps of an Event, with one step for a notification that went to several people. */
export function listTimelineSteps(
  event: DeviceEvent,
  entries: TimelineEntry[],
  currentUserId: string | undefined,
): TimelineStep[] {
  const start = new Date(event.startedAt);
  return groupEntries(entries, currentUserId).map((group) => {
    const { at } = group.entry;
    const time = isSameDay(at, start)
      ? formatPreciseTime(at)
      : `${formatShortDate(at, start)}, ${formatTime(at)}`;
    return { ...describeGroup(group, event), time };
  });
}
