import { useQueryClient } from '@tanstack/react-query';

import { useApi, type Api } from './use-api';
import { queryKeys } from '../queries/query-keys';
import { hasErrorCode } from '../services/api-transport';

/** As `useApi`. A `subscriptionRequired` refusal refetches the subscription, which locks the screen. */
export function usePremiumApi(): Api {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    sendRequest: (route, input) =>
      api.sendRequest(route, input).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'subscriptionRequired')) {
          await queryClient.invalidateQueries({ queryKey: queryKeys.subscription });
        }
        throw error;
      }),
  };
}
