import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectivityStore } from '@/store/connectivity-store';

import { useIsInForeground } from '../lifecycle/use-is-in-foreground';
import { refetchServerData } from '../realtime/cache-updates';
import { useServices } from '../services';

/** Refetches when the app returns to the foreground or the phone regains its network. */
export function useConnectivityTracking(): void {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) useConnectivityStore.setState({ serverStatus: 'unknown' });
    focusManager.setFocused(isInForeground);
  }, [isInForeground]);

  useEffect(
    () =>
      network.subscribeToConnectivity((hasNetwork) => {
        const isRegained = hasNetwork && !useConnectivityStore.getState().hasNetwork;
        useConnectivityStore.setState({ hasNetwork });
        if (isRegained) refetchServerData(queryClient);
      }),
    [network, queryClient],
  );
}
