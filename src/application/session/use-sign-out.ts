import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services';
import { endSession } from './session';
import { useApi } from '../api/use-api';
import { useConfirmedAction } from '../interaction/use-confirmed-action';
import { hasErrorCode } from '../services/api-transport';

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
