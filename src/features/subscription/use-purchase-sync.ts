import { skipToken, useQuery } from '@tanstack/react-query';

import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { hasErrorCode } from '@/application/services/api-transport';

import { useStoreStatusQuery, useSubmitReceipt } from './store-queries';

export const RESUBMISSION_INTERVAL_MS = 30_000;

function convertRefusal(error: unknown): 'refused' {
  if (hasErrorCode(error, 'receiptInvalid') || hasErrorCode(error, 'receiptInUse'))
    return 'refused';
  throw error;
}

/**
 * Submits a purchase that the store holds and the server lacks, until the server accepts or
 * refuses it. The store keeps the receipt, so a purchase also survives a restart or a reinstall.
 */
export function usePurchaseSync(): { isPurchasePending: boolean } {
  const submitReceipt = useSubmitReceipt();
  const isInactive = useSubscriptionQuery().data?.active === false;
  const purchase = useStoreStatusQuery().data?.purchase;
  const receipt = isInactive ? purchase?.receipt : undefined;

  const { data: outcome } = useQuery({
    queryKey: ['receiptSubmission', receipt],
    queryFn: receipt
      ? () => submitReceipt(receipt).then(() => 'accepted', convertRefusal)
      : skipToken,
    refetchInterval: ({ state }) => (state.data ? false : RESUBMISSION_INTERVAL_MS),
  });

  return { isPurchasePending: receipt !== undefined && outcome === undefined };
}
