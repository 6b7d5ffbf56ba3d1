import { useQueryClient } from '@tanstack/react-query';

import { useServices } from './services';
import { hasErrorCode } from './services/api-transport';
import { endSession } from './session';
import { useApi } from './use-api';
import { useConfirmedAction } from './use-confirmed-action';

/**
 * Signs out only once the server has revoked the session. Deleting the token alone would leave the
 * push token registered, and a presence of "home" that stops contacts from being messaged.
 */
export function useSignOut() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();

  return useConfirmedAction(async () => {
    await api.sendRequest('POST /v1/auth/sign-out', {}).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    });
    await endSession(services, queryClient, 'signedOut');
  });
}
