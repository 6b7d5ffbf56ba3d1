import { useTranslation } from 'react-i18next';

import { MeasureTiles } from '@/components/air/measure-tiles';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Grid, sizes, Skeleton } from '@/design-system';

import { AirStatusPanel } from './air-status-panel';
import { DeviceLinks } from './device-links';
import { PlusSections } from './plus-sections';
import { RoomSelector } from './room-selector';
import { Showcase } from './showcase';
import { useAirController } from './use-air-controller';
import { WorstRoomLink } from './worst-room-link';

const skeleton = (
  <>
    <Skeleton height={sizes.touchTarget} />
    <Skeleton height={128} />
    <Grid>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={96} />
      ))}
    </Grid>
  </>
);

export function AirScreen() {
  const { t } = useTranslation();
  const { devicesQuery, airDevices, device, worstOtherDevice, selectDevice, refreshAir } =
    useAirController();

  return (
    <Screen exit="none" title={t('air.title')} onRefresh={refreshAir}>
      <QueryContent query={devicesQuery} skeleton={skeleton}>
        {() =>
          device ? (
            <>
              <RoomSelector devices={airDevices} selectedDevice={device} onSelect={selectDevice} />
              <AirStatusPanel device={device} />
              {worstOtherDevice && (
                <WorstRoomLink
                  device={worstOtherDevice}
                  onPress={() => selectDevice(worstOtherDevice.id)}
                />
              )}
              <MeasureTiles device={device} />
              <PlusSections device={device} />
              <DeviceLinks device={device} />
            </>
          ) : (
            <Showcase />
          )
        }
      </QueryContent>
    </Screen>
  );
}
