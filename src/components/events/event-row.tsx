import { router } from 'expo-router';

import { useMemberNames } from '@/application/home/use-member-names';
import { formatTime, formatTimeOrDate } from '@/content/format-time';
import { IconDisc, ListRow, Text } from '@/design-system';
import type { DeviceEvent } from '@/models';

import { getEventHeading, summarizeEvent } from './event-view-model';

interface EventRowProps {
  event: DeviceEvent;
  /** Pass it in a list without day headings, so that an earlier day shows its date. */
  now?: Date;
}

export function EventRow({ event, now }: EventRowProps) {
  const members = useMemberNames(event.homeId);
  const { title, icon, tone } = getEventHeading(event);
  const time = now ? formatTimeOrDate(event.startedAt, now) : formatTime(event.startedAt);

  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} />}
      title={title}
      subtitle={summarizeEvent(event, members)}
      trailing={<Text variant="caption">{time}</Text>}
      hasChevron={false}
      onPress={() => router.push(`/alerts/${event.id}`)}
    />
  );
}
