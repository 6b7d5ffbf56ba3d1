import { router } from 'expo-router';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useNow } from '@/application/lifecycle/use-now';
import { useLatestReading } from '@/application/queries/device-queries';
import { useDeviceConfidence } from '@/components/air/use-device-confidence';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Card, IconDisc, ListRow, sizes } from '@/design-system';
import type { Device } from '@/models';

import { getAirTile } from './air-tile-view-model';

/** The air in the home's worst room. */
export function AirTile({ device }: { device: Device }) {
  const { canSayGood } = useDeviceConfidence(device);
  const reading = useLatestReading(device);
  const unit = useTemperatureUnit();
  const { tone, ...text } = getAirTile({ room: device.room, reading, canSayGood, unit }, useNow());

  return (
    <Card holdsRow>
      <ListRow
        {...text}
        leading={<IconDisc icon={Wind} tone={tone} />}
        onPress={() => router.navigate({ pathname: '/air', params: { deviceId: device.id } })}
      />
    </Card>
  );
}

/** Leads a home without an air monitor to the product showcase. */
export function AirSuggestionTile() {
  const { t } = useTranslation();

  return (
    <Card holdsRow>
      <ListRow
        title={t('dashboard.air.suggestion.title')}
        subtitle={t('dashboard.air.suggestion.message')}
        leading={<DeviceIllustration model="coIaq" size={sizes.iconDisc} tone="info" />}
        onPress={() => router.navigate('/air')}
      />
    </Card>
  );
}
