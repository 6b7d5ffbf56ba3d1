import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/application/api/use-api';
import { queryKeys } from '@/application/queries/query-keys';
import { useServices } from '@/application/services';
import type { Subscription } from '@/models';

export const storeStatusQueryKey = ['storeStatus'];

export function usePlanQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storePlan'], queryFn: () => billing.getPlan() });
}

export function useStoreStatusQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: storeStatusQueryKey, queryFn: () => billing.getStatus() });
}

/** Returns a function that has the server verify a receipt, and caches the resulting subscription. */
export function useSubmitReceipt(): (receipt: string) => Promise<Subscription> {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (receipt) => {
    const subscription = await api.sendRequest('PUT /v1/me/subscription', { body: { receipt } });
    // A response that is already under way can predate the purchase.
    await queryClient.cancelQueries({ queryKey: queryKeys.subscription });
    queryClient.setQueryData(queryKeys.subscription, subscription);
    return subscription;
  };
}
