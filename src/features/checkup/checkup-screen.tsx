import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { useCurrentHome } from '@/application/home/current-home';
import { closeScreen } from '@/application/interaction/navigation';
import { useAnnouncement } from '@/application/interaction/use-announcement';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { QueryContent } from '@/components/query-content';
import { RingHeader } from '@/components/ring-header';
import { Screen } from '@/components/screen';
import {
  Banner,
  Button,
  colors,
  EmptyState,
  Icon,
  IconHalo,
  ListSkeleton,
  Skeleton,
  tones,
} from '@/design-system';
import type { Device } from '@/models';

import { CheckupActions } from './checkup-actions';
import { CheckupList } from './checkup-list';
import { getCheckupHeader, listCheckupRows } from './checkup-view-model';
import { useCheckupController } from './use-checkup-controller';

function Checkup({ devices }: { devices: Device[] }) {
  const { t } = useTranslation();
  const controller = useCheckupController(devices);
  const { state, recordingError, recordCheckup } = controller;
  const rows = listCheckupRows(devices, state);
  const { icon, title, message } = getCheckupHeader(devices, state);
  useAnnouncement(state.phase === 'intro' ? undefined : title);

  return (
    <Screen
      exit="close"
      title={t('checkup.title')}
      footer={<CheckupActions controller={controller} />}
    >
      <RingHeader
        segmentColors={rows.map(({ badge }) =>
          badge ? tones[badge.tone].accent : colors.selected,
        )}
        title={title}
        message={message}
      >
        <Icon icon={icon} size={60} color={colors.text} />
      </RingHeader>
      {recordingError && state.phase === 'finished' && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('checkup.summary.notRecorded')}
          message={getErrorMessage(recordingError)}
          action={{ label: t('common.retry'), onPress: recordCheckup }}
        />
      )}
      <CheckupList rows={rows} hasLinks={state.phase !== 'running'} />
    </Screen>
  );
}

const skeleton = (
  <>
    <Skeleton height={240} />
    <ListSkeleton rowCount={3} />
  </>
);

export function CheckupScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevicesQuery(useCurrentHome().id);
  const devices = devicesQuery.data?.filter(
    ({ capabilities, state }) => capabilities.testable && state !== 'pairing',
  );
  if (devices?.length) return <Checkup devices={devices} />;

  return (
    <Screen exit="close" title={t('checkup.title')}>
      <QueryContent query={devicesQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            {...t('checkup.empty', { returnObjects: true })}
            picture={<IconHalo icon={ShieldOff} tone="neutral" />}
          >
            <Button variant="secondary" label={t('common.done')} onPress={closeScreen} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
