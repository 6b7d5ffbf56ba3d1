import { isIssue, listReadinessChecks } from './readiness-checks';
import { useFreshness } from '../connectivity/use-freshness';
import { useDeliveryChannelsQuery } from '../queries/delivery-queries';
import { useDevicesQuery } from '../queries/device-queries';
import { useContactsQuery } from '../queries/home-queries';
import { useLocationPermissionQuery, usePushPermissionQuery } from '../queries/permission-queries';

/** What could stop an alarm of `homeId` from reaching this phone or the home's contacts. */
export function useReadiness(homeId: string) {
  const pushQuery = usePushPermissionQuery();
  const locationQuery = useLocationPermissionQuery();
  const channelsQuery = useDeliveryChannelsQuery();
  const devicesQuery = useDevicesQuery(homeId);
  const contactsQuery = useContactsQuery(homeId);
  const freshness = useFreshness(devicesQuery);

  const queries = [pushQuery, locationQuery, channelsQuery, devicesQuery, contactsQuery];
  const serverInput = {
    deliveryChannels: channelsQuery.data,
    devices: devicesQuery.data,
    contacts: contactsQuery.data?.items,
  };

  return {
    checks: listReadinessChecks({
      pushPermission: pushQuery.data,
      locationPermission: locationQuery.data,
      ...(freshness === 'current' && serverInput),
    }),
    isChecking:
      freshness === 'checking' ||
      (freshness === 'current' && queries.some(({ isLoading }) => isLoading)),
    refreshChecks: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

export function useReadinessIssueCount(homeId: string): number {
  return useReadiness(homeId).checks.filter(({ result }) => isIssue(result)).length;
}
