import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { useEventsQuery } from '@/application/queries/event-queries';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { PagedList } from '@/components/paged-list';
import { Divider, EmptyState, IconHalo, Section, StatusPanel } from '@/design-system';

import { ClipRow } from './clip-row';
import { DeviceFacts } from '../device-facts';
import { DeviceFrame, type DeviceDetailProps } from '../device-frame';
import { useOwnerMenu } from '../use-owner-menu';

function CameraHeader() {
  const { t } = useTranslation();

  return (
    <>
      <StatusPanel
        {...t('camera.notice', { returnObjects: true })}
        tone="neutral"
        graphic={<DeviceIllustration model="camera" size={96} tone="neutral" />}
      />
      <Section title={t('camera.clips')} />
      <Divider />
    </>
  );
}

export function CameraDetail({ device, isOwner, removal }: DeviceDetailProps) {
  const { t } = useTranslation();
  const menu = useOwnerMenu(removal);
  const query = useEventsQuery(device.homeId, { deviceId: device.id, type: 'camMotion' });

  return (
    <DeviceFrame device={device} menu={isOwner ? menu : undefined} isScrollable={false}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(event) => <ClipRow event={event} />}
        emptyState={
          <EmptyState
            {...t('camera.empty', { returnObjects: true })}
            picture={<IconHalo icon={VideoOff} tone="neutral" />}
          />
        }
        pageFailureTitle={t('camera.pageFailed')}
        header={<CameraHeader />}
        footer={<DeviceFacts device={device} />}
      />
    </DeviceFrame>
  );
}
