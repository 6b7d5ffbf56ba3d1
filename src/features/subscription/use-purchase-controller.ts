import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/application/interaction/use-feedback';
import { useServices } from '@/application/services';
import { BillingError, type Purchase } from '@/application/services/billing';

import { storeStatusQueryKey, useSubmitReceipt } from './store-queries';

function usePurchaseMutation(obtainPurchase: () => Promise<Purchase | undefined>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const submitReceipt = useSubmitReceipt();
  const { showToast, showError } = useFeedback();

  function showStoreFailure({ failure }: BillingError) {
    if (failure === 'unreachable') showToast('error', t('errors.storeUnavailable'));
    else
      showToast(failure === 'cancelled' ? 'info' : 'error', t(`subscription.outcomes.${failure}`));
  }

  return useMutation({
    mutationFn: async () => {
      const purchase = await obtainPurchase();
      if (!purchase) return 'nothingToRestore';
      const { active } = await submitReceipt(purchase.receipt);
      return active ? 'activated' : 'ended';
    },
    onSuccess: (outcome) =>
      showToast(
        outcome === 'activated' ? 'success' : 'info',
        t(`subscription.outcomes.${outcome}`),
      ),
    onError: (error) =>
      error instanceof BillingError ? showStoreFailure(error) : showError(error),
    // From the new status, `usePurchaseSync` resubmits a receipt that the server did not get.
    onSettled: () => queryClient.invalidateQueries({ queryKey: storeStatusQueryKey }),
  });
}

export function usePurchaseController() {
  const { billing } = useServices();
  const buyMutation = usePurchaseMutation(() => billing.buyPlan());
  const restoreMutation = usePurchaseMutation(() => billing.restorePurchase());

  return {
    isBuying: buyMutation.isPending,
    isRestoring: restoreMutation.isPending,
    buyPlan: buyMutation.mutate,
    restorePurchase: restoreMutation.mutate,
  };
}
