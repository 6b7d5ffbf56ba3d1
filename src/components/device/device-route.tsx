import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness, type Freshness } from '@/application/connectivity/use-freshness';
import { useDeviceQuery } from '@/application/queries/device-queries';
import { useHomesQuery } from '@/application/queries/home-queries';
import { hasErrorCode } from '@/application/services/api-transport';
import { Button, EmptyState, IconHalo, ListSkeleton, Skeleton } from '@/design-system';
import type { Device } from '@/models';

import { QueryContent } from '../query-content';
import { Screen } from '../screen';

export interface RoutedDevice {
  device: Device;
  /** The user's role in the device's own home, which need not be the selected home. */
  isOwner: boolean;
  freshness: Freshness;
}

interface DeviceRouteProps {
  isOwnerOnly?: boolean;
  children: (routedDevice: RoutedDevice) => ReactNode;
}

function RemovedDevice() {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        picture={<IconHalo icon={Unplug} tone="neutral" />}
        title={t('device.removed.title')}
        message={t('device.removed.message')}
      >
        <Button label={t('device.removed.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

const skeleton = (
  <>
    <Skeleton height={180} />
    <ListSkeleton rowCount={4} />
  </>
);

function DeviceLoader({
  deviceId,
  isOwnerOnly,
  children,
}: DeviceRouteProps & { deviceId: string }) {
  const deviceQuery = useDeviceQuery(deviceId);
  const freshness = useFreshness(deviceQuery);
  const device = deviceQuery.data;
  const role = useHomesQuery().data?.find(({ id }) => id === device?.homeId)?.role;
  // Kept in state, because each poll of a query without data resets its error.
  const [isRemoved, setIsRemoved] = useState(false);
  if (!isRemoved && hasErrorCode(deviceQuery.error, 'notFound')) setIsRemoved(true);

  if (isRemoved) return <RemovedDevice />;
  if (isOwnerOnly && role === 'member') return <Redirect href={`/devices/${deviceId}`} />;
  if (!device) {
    return (
      <Screen>
        <QueryContent query={deviceQuery} skeleton={skeleton} />
      </Screen>
    );
  }

  return children({ device, isOwner: role === 'owner', freshness });
}

/** Loads the device of the route's `deviceId` parameter. `children` renders the whole screen. */
export function DeviceRoute(props: DeviceRouteProps) {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  return <DeviceLoader key={deviceId} deviceId={deviceId} {...props} />;
}
