import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportReadingsRow } from '@/components/air/export-readings-row';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { List, ListRow, Section } from '@/design-system';
import type { Device } from '@/models';

export function DeviceLinks({ device }: { device: Device }) {
  const { t } = useTranslation();

  return (
    <Section title={t('air.monitor.title')}>
      <List>
        <ListRow
          title={device.name}
          subtitle={t('air.monitor.subtitle')}
          leading={<DeviceIllustration model={device.model} size={32} tone="info" />}
          onPress={() => router.push(`/devices/${device.id}`)}
        />
        <ExportReadingsRow deviceId={device.id} />
      </List>
    </Section>
  );
}
