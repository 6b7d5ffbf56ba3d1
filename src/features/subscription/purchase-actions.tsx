import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, Note, tones } from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

import { usePlanQuery } from './store-queries';
import { usePurchaseController } from './use-purchase-controller';

export function PurchaseActions({ isPurchasePending }: { isPurchasePending: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: plan, isLoadingError, refetch: refetchPlan } = usePlanQuery();
  const { isBuying, isRestoring, buyPlan, restorePurchase } = usePurchaseController();

  // Buy is withheld, so that nobody pays for a second purchase.
  if (isPurchasePending) {
    return (
      <Button
        label={t('subscription.pending.action')}
        isBusy={isRestoring}
        onPress={restorePurchase}
      />
    );
  }

  const buyLabel = plan
    ? t(`subscription.plan.${plan.period}.buy`, { price: plan.price })
    : t('subscription.buy');

  return (
    <>
      {isOffline && <Note icon={WifiOff} text={t('subscription.offline')} />}
      {isLoadingError && !isOffline && (
        <Note icon={CloudOff} color={tones.warning.accent} text={t('subscription.noPlan')} />
      )}
      {isLoadingError ? (
        <Button variant="secondary" label={t('common.retry')} onPress={() => void refetchPlan()} />
      ) : (
        <Button
          label={buyLabel}
          disabled={isOffline || isRestoring}
          isBusy={isBuying || !plan}
          onPress={buyPlan}
        />
      )}
      <Button
        variant="plain"
        size="compact"
        label={t('subscription.restore')}
        disabled={isOffline || isBuying}
        isBusy={isRestoring}
        onPress={restorePurchase}
      />
    </>
  );
}
