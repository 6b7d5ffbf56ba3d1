import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Route, RouteInput, RouteOutput } from '@/models';
import { useConnectivityStore } from '@/store/connectivity-store';
import { useSessionStore } from '@/store/session-store';

import { useServices } from '../services';
import { hasErrorCode, type ApiTransport } from '../services/api-transport';
import { endSession } from '../session/session';

export interface Api {
  /** Calls `route` as the signed-in user. Rejects with an `ApiError`. */
  sendRequest<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
}

function createApi(transport: ApiTransport, expireSession: () => Promise<void>): Api {
  return {
    async sendRequest(route, input) {
      const { token } = useSessionStore.getState();
      try {
        const output = await transport.sendRequest(route, input, token);
        useConnectivityStore.setState({ serverStatus: 'reachable' });
        return output;
      } catch (error) {
        const isDown = hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'unavailable');
        useConnectivityStore.setState({ serverStatus: isDown ? 'unreachable' : 'reachable' });

        // A late refusal of an earlier token must not end the session that replaced it.
        const isCurrentToken = token !== undefined && token === useSessionStore.getState().token;
        if (hasErrorCode(error, 'unauthenticated') && isCurrentToken) await expireSession();
        throw error;
      }
    },
  };
}

export function useApi(): Api {
  const services = useServices();
  const queryClient = useQueryClient();

  return useMemo(
    () => createApi(services.apiTransport, () => endSession(services, queryClient, 'expired')),
    [services, queryClient],
  );
}
