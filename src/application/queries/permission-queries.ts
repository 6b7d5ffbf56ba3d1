import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services';

// A permission can change in the phone's settings, so it is read again on every return to the app.
const permissionQueryOptions = { staleTime: 0, meta: { isLocal: true } };

export function usePushPermissionQuery() {
  const { pushNotifications } = useServices();
  return useQuery({
    ...permissionQueryOptions,
    queryKey: ['permission', 'push'],
    queryFn: () => pushNotifications.getPermission(),
  });
}

export function useLocationPermissionQuery() {
  const { location } = useServices();
  return useQuery({
    ...permissionQueryOptions,
    queryKey: ['permission', 'location'],
    queryFn: () => location.getPermission(),
  });
}

export function useCameraPermissionQuery() {
  const { camera } = useServices();
  return useQuery({
    ...permissionQueryOptions,
    queryKey: ['permission', 'camera'],
    queryFn: () => camera.getPermission(),
  });
}
