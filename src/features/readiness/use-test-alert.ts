import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/application/api/use-api';
import { useFeedback } from '@/application/interaction/use-feedback';
import { usePushListener } from '@/application/push/use-push-listener';
import type { TestAlert } from '@/models';

const POLL_INTERVAL_MS = 1_000;

/** `sent` means that the gateway took the push; `arrived`, that this phone received it. */
export type TestAlertState = 'sending' | 'sent' | 'arrived' | 'emailed' | 'failed';

function getDeliveryState({ status, channel }: TestAlert): TestAlertState {
  if (status === 'pending') return 'sending';
  if (status === 'failed') return 'failed';
  return channel === 'email' ? 'emailed' : 'sent';
}

export function useTestAlert() {
  const api = useApi();
  const { showError } = useFeedback();
  const [hasArrived, setHasArrived] = useState(false);

  usePushListener(({ data }) => {
    if (data.kind === 'testAlert') setHasArrived(true);
  });

  const request = useMutation({
    mutationFn: () => api.sendRequest('POST /v1/me/test-alerts', {}),
    onMutate: () => setHasArrived(false),
    onError: showError,
  });

  const testAlertId = request.data?.id;
  const { data: testAlert = request.data } = useQuery({
    queryKey: ['testAlert', testAlertId],
    queryFn: testAlertId
      ? () => api.sendRequest('GET /v1/me/test-alerts/{testAlertId}', { path: { testAlertId } })
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
  });

  const state: TestAlertState | undefined = hasArrived
    ? 'arrived'
    : testAlert && getDeliveryState(testAlert);
  return {
    state,
    isSending: request.isPending || state === 'sending',
    sendTestAlert: request.mutate,
  };
}
