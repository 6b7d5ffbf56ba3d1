import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Card, Icon, ListRow, sizes, tones } from '@/design-system';
import type { DeviceIdentity } from '@/models';

export function IdentityCard({ identity: { model, serial } }: { identity: DeviceIdentity }) {
  const { t } = useTranslation();

  return (
    <Card holdsRow>
      <ListRow
        leading={<DeviceIllustration model={model} size={sizes.field} tone="info" />}
        title={t(`common.models.${model}`)}
        subtitle={t('addDevice.serialLabel', { serial })}
        trailing={<Icon icon={Check} color={tones.good.accent} />}
      />
    </Card>
  );
}
