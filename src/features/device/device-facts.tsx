import Cpu from 'lucide-react-native/icons/cpu';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useReadingExport } from '@/application/use-csv-export';
import { List, ListRow, Section } from '@/design-system';
import type { Device } from '@/models';

function ExportRow({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const { mutate: exportReadings, isPending } = useReadingExport(deviceId);

  return (
    <ListRow
      icon={Share}
      title={t('device.exportReadings.title')}
      subtitle={t(isPending ? 'device.exportReadings.busy' : 'device.exportReadings.subtitle')}
      disabled={isPending}
      onPress={exportReadings}
    />
  );
}

export function DeviceFacts({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { id, model, serial, firmware, capabilities } = device;

  return (
    <Section title={t('device.about.title')}>
      <List>
        <ListRow
          icon={Package}
          title={t(`common.models.${model}`)}
          subtitle={t('addDevice.serialLabel', { serial })}
        />
        <ListRow
          icon={Cpu}
          title={t('device.about.firmware')}
          value={firmware ?? t('device.health.unknown')}
        />
        {capabilities.measures.length > 0 && <ExportRow deviceId={id} />}
      </List>
    </Section>
  );
}
