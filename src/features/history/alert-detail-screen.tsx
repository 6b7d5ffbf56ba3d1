import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/application/interaction/use-feedback';
import { useNow } from '@/application/lifecycle/use-now';
import { useUserQuery } from '@/application/queries/account-queries';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { useEventQuery, useTimelineQuery } from '@/application/queries/event-queries';
import { useServices } from '@/application/services';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListSkeleton, Section, Skeleton, StatusPanel } from '@/design-system';
import type { DeviceEvent } from '@/models';

import { formatAlertRecord, getAlertAction, getAlertPanel } from './alert-detail-view-model';
import { Timeline } from './timeline';
import { listTimelineSteps } from './timeline-view-model';

export function AlertDetailScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const eventQuery = useEventQuery(eventId);

  if (eventQuery.data) return <AlertDetail event={eventQuery.data} />;

  const skeleton = (
    <>
      <Skeleton height={128} />
      <ListSkeleton rowCount={4} />
    </>
  );
  return (
    <Screen title={t('history.detail.title')}>
      <QueryContent query={eventQuery} skeleton={skeleton} />
    </Screen>
  );
}

function AlertDetail({ event }: { event: DeviceEvent }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const { data: user } = useUserQuery();
  const { data: devices } = useDevicesQuery(event.homeId);
  const timelineQuery = useTimelineQuery(event.id);
  const panel = getAlertPanel(event, useNow());
  const action = getAlertAction(event);
  const isDeviceInHome = devices?.some(({ id }) => id === event.deviceId);

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('history.detail.share')}
      onPress={() =>
        void sharing.shareText(formatAlertRecord(event, timelineQuery.data ?? [])).catch(showError)
      }
    />
  );
  const deviceButton = isDeviceInHome && (
    <Button
      variant="secondary"
      label={t('history.detail.viewDevice')}
      onPress={() => router.push(`/devices/${event.deviceId}`)}
    />
  );

  return (
    <Screen
      title={t('history.detail.title')}
      action={shareButton}
      onRefresh={timelineQuery.refetch}
      footer={
        action ? (
          <Button label={action.label} onPress={() => router.push(action.href)} />
        ) : (
          deviceButton
        )
      }
    >
      <StatusPanel
        {...panel}
        graphic={<DeviceIllustration model={event.deviceModel} size={76} tone={panel.tone} />}
      />
      <Section title={t('history.detail.timeline')}>
        <QueryContent query={timelineQuery} skeleton={<ListSkeleton rowCount={4} />}>
          {(entries) => <Timeline steps={listTimelineSteps(event, entries, user?.id)} />}
        </QueryContent>
      </Section>
    </Screen>
  );
}
