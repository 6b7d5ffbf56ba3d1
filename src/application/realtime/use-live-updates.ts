import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useConnectivityStore } from '@/store/connectivity-store';
import { useSessionStore } from '@/store/session-store';

import {
  applyDevice,
  applyEvent,
  applyHomeChange,
  applyReading,
  refetchServerData,
} from './cache-updates';
import { useIsInForeground } from '../lifecycle/use-is-in-foreground';
import { useHomesQuery } from '../queries/home-queries';
import { queryKeys } from '../queries/query-keys';
import { useServices } from '../services';
import type { Realtime } from '../services/realtime';

const JOIN_TIMEOUT_MS = 10_000;

/** Keeps the query cache current from the socket, for every home of the signed-in user. */
export function useLiveUpdates(): void {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const isConnected = useSocketConnection();
  // A string, so that a refetched list of the same homes does not join their rooms again.
  const joinedHomeIds = useHomesQuery()
    .data?.map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!isConnected || !joinedHomeIds) return;
    let isCurrent = true;

    void joinHomes(realtime, joinedHomeIds.split(',')).then((hasJoinedAll) => {
      if (!isCurrent) return;
      useConnectivityStore.setState({ isLive: hasJoinedAll });
      refetchServerData(queryClient);
    });

    return () => {
      isCurrent = false;
      useConnectivityStore.setState({ isLive: false });
    };
  }, [isConnected, joinedHomeIds, realtime, queryClient]);
}

async function joinHomes(realtime: Realtime, homeIds: string[]): Promise<boolean> {
  const results = await Promise.allSettled(
    homeIds.map((homeId) => realtime.sendRequest('home:join', { homeId }, JOIN_TIMEOUT_MS)),
  );
  return results.every((result) => result.status === 'fulfilled' && result.value.ok);
}

/** Holds a connection while the app is in the foreground and the phone has a network. */
function useSocketConnection(): boolean {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    // Read once: a renewed token belongs to the same session and needs no new connection.
    const { token } = useSessionStore.getState();
    if (!token || !isInForeground || !hasNetwork) return;

    const closeConnection = realtime.openConnection(token, {
      onConnect: () => setIsConnected(true),
      onDisconnect: () => {
        setIsConnected(false);
        // Finds out at once whether the server is down or the session was revoked.
        void queryClient.invalidateQueries({ queryKey: queryKeys.openAlarms });
      },
      onDevice: (device) => applyDevice(queryClient, device),
      onReading: (reading) => applyReading(queryClient, reading),
      onEvent: (event) => applyEvent(queryClient, event),
      onHomeChange: ({ homeId }) => applyHomeChange(queryClient, homeId),
    });

    return () => {
      closeConnection();
      setIsConnected(false);
    };
  }, [isInForeground, hasNetwork, realtime, queryClient]);

  return isConnected;
}
