import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useReadingExport } from '@/application/use-csv-export';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { colors, List, ListRow, Section } from '@/design-system';
import type { Device } from '@/models';
import { useIsOffline } from '@/store/connectivity-store';

export function DeviceLinks({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate: exportReadings, isPending: isExporting } = useReadingExport(device.id);
  const idleSubtitle = t(isOffline ? 'air.export.offline' : 'air.export.subtitle');

  return (
    <Section title={t('air.monitor.title')}>
      <List>
        <ListRow
          title={device.name}
          subtitle={t('air.monitor.subtitle')}
          leading={<DeviceIllustration model={device.model} size={32} tone="info" />}
          onPress={() => router.push(`/devices/${device.id}`)}
        />
        <ListRow
          icon={Download}
          title={t('air.export.title')}
          subtitle={isExporting ? t('air.export.busy') : idleSubtitle}
          trailing={isExporting && <ActivityIndicator aria-hidden color={colors.textCaption} />}
          hasChevron={false}
          disabled={isOffline || isExporting}
          onPress={exportReadings}
        />
      </List>
    </Section>
  );
}
