import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCameraPermissionQuery } from '@/application/queries/permission-queries';
import { useServices } from '@/application/services';

/** Requests the camera permission once, if the user has not decided yet. */
export function useCameraAccess(isNeeded: boolean): 'pending' | 'granted' | 'denied' {
  const { camera } = useServices();
  const { data: permission, isError, refetch } = useCameraPermissionQuery();
  const { mutate: requestPermission, status } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSettled: () => refetch(),
  });
  const shouldRequest = isNeeded && permission === 'undetermined' && status === 'idle';

  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);

  if (permission === 'granted') return 'granted';
  // After a first refusal Android still reports `undetermined`, because it can ask again.
  const wasRequested = status === 'success' || status === 'error';
  return permission === 'denied' || wasRequested || isError ? 'denied' : 'pending';
}
