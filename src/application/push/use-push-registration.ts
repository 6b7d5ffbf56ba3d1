import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PushTokenRequest } from '@/models';
import { useSessionStore } from '@/store/session-store';

import { useApi } from '../api/use-api';
import { deliveryChannelsKey } from '../queries/delivery-queries';
import { usePushPermissionQuery } from '../queries/permission-queries';
import { useServices } from '../services';

export const pushRegistrationKey = ['pushRegistration'];

/**
 * Keeps the push token of the session equal to the phone's. The server also learns when
 * notifications are off, and then sends alarms by e-mail too.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pushNotifications } = useServices();
  const sessionToken = useSessionStore((state) => state.token);
  const permissionStatus = usePushPermissionQuery().data?.status;
  const [changedToken, setChangedToken] = useState<PushTokenRequest>();

  useEffect(() => pushNotifications.subscribeToTokenChanges(setChangedToken), [pushNotifications]);

  async function updateRegistration() {
    const token = changedToken ?? (await pushNotifications.getToken());
    const body = { ...token, notificationsBlocked: permissionStatus !== 'granted' };
    await api.sendRequest('PUT /v1/me/push-token', { body });
    await queryClient.cancelQueries({ queryKey: deliveryChannelsKey });
    await queryClient.invalidateQueries({ queryKey: deliveryChannelsKey });
    return body;
  }

  useQuery({
    enabled: permissionStatus !== undefined,
    queryKey: [...pushRegistrationKey, sessionToken, permissionStatus, changedToken],
    queryFn: updateRegistration,
    retry: true,
    // An earlier key that returns, as when notifications are turned on again, must run again.
    gcTime: 0,
    meta: { isLocal: true },
  });
}
