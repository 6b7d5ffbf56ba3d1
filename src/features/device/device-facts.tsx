import Cpu from 'lucide-react-native/icons/cpu';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { ExportReadingsRow } from '@/components/air/export-readings-row';
import { List, ListRow, Section } from '@/design-system';
import type { Device } from '@/models';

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
        {capabilities.measures.length > 0 && <ExportReadingsRow deviceId={id} />}
      </List>
    </Section>
  );
}
