import { isAfter } from 'date-fns/isAfter';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/application/lifecycle/use-now';
import { useLatestReading } from '@/application/queries/device-queries';
import { bandTones } from '@/components/air/band-tones';
import { Card, IconDisc, ListRow } from '@/design-system';
import type { Device } from '@/models';

/** Leads to another room whose air is currently not good. */
export function WorstRoomLink({ device, onPress }: { device: Device; onPress: () => void }) {
  const { t } = useTranslation();
  const reading = useLatestReading(device);
  const now = useNow();

  const band = reading?.airBand;
  if (!band || band === 'good' || isAfter(now, reading.staleAt)) return null;
  // The status panel already reports CO in any room.
  if (reading.worstMeasure === 'coPpm') return null;

  return (
    <Card holdsRow>
      <ListRow
        title={t(`air.rooms.${band}`, { room: device.room })}
        leading={<IconDisc icon={Wind} tone={bandTones[band]} />}
        onPress={onPress}
      />
    </Card>
  );
}
