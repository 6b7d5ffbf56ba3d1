import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { useSessionStore } from '@/store/session-store';

import { useApi } from '../api/use-api';
import { useServices } from '../services';

/** Renews the session at each start, and at most daily on a return to the foreground. */
export function useSessionRenewal(): void {
  const api = useApi();
  const { tokenStorage } = useServices();

  useQuery({
    queryKey: ['sessionRenewal'],
    staleTime: millisecondsInDay,
    queryFn: async () => {
      const previousToken = useSessionStore.getState().token;
      const { token } = await api.sendRequest('POST /v1/auth/renewal', {});
      const isSameSession = useSessionStore.getState().token === previousToken;
      if (isSameSession) {
        useSessionStore.setState({ token });
        await tokenStorage.writeToken(token);
      }
      return isSameSession;
    },
    meta: { isLocal: true },
  });
}
