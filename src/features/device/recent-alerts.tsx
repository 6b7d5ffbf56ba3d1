import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/application/lifecycle/use-now';
import { useEventsQuery } from '@/application/queries/event-queries';
import { EventRow } from '@/components/events/event-row';
import { InlineFailure } from '@/components/inline-failure';
import { IconDisc, List, ListRow, ListSkeleton, Section } from '@/design-system';
import type { Device, DeviceEvent } from '@/models';
import { selectHome } from '@/store/preferences-store';

const MAX_ROW_COUNT = 3;

function AlertList({ events }: { events: DeviceEvent[] }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <List>
      {events.length === 0 && (
        <ListRow
          leading={<IconDisc icon={Bell} tone="neutral" />}
          title={t('device.alerts.empty')}
          subtitle={t('device.alerts.emptyHint')}
        />
      )}
      {events.slice(0, MAX_ROW_COUNT).map((event) => (
        <EventRow key={event.id} event={event} now={now} />
      ))}
    </List>
  );
}

export function RecentAlerts({ device }: { device: Device }) {
  const { t } = useTranslation();
  const query = useEventsQuery(device.homeId, { deviceId: device.id });
  const { data: events, error } = query;

  function openHistory() {
    // History shows the selected home, and a push can open a device of another one.
    selectHome(device.homeId);
    router.dismissTo({ pathname: '/history', params: { deviceId: device.id } });
  }
  const seeAll = { label: t('device.alerts.seeAll'), onPress: openHistory };

  return (
    <Section title={t('device.alerts.title')} action={events?.length ? seeAll : undefined}>
      {events && <AlertList events={events} />}
      {!events && error && <InlineFailure title={t('device.alerts.failed')} query={query} />}
      {!events && !error && <ListSkeleton rowCount={2} />}
    </Section>
  );
}
