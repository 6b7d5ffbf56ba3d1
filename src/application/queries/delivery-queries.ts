import { useQuery } from '@tanstack/react-query';

import { useApi } from '../api/use-api';

export const deliveryChannelsKey = ['deliveryChannels'];

export function useDeliveryChannelsQuery() {
  const api = useApi();
  return useQuery({
    staleTime: 0,
    queryKey: deliveryChannelsKey,
    queryFn: () => api.sendRequest('GET /v1/me/delivery-channels', {}),
  });
}
