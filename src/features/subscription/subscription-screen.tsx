import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/application/interaction/navigation';
import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, ListSkeleton, Skeleton } from '@/design-system';

import { LegalLinks } from './legal-links';
import { PurchaseActions } from './purchase-actions';
import { ActivePlan, PlanOffer } from './subscription-content';
import { usePurchaseSync } from './use-purchase-sync';

const skeleton = (
  <>
    <Skeleton height={180} />
    <ListSkeleton rowCount={4} />
  </>
);

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const query = useSubscriptionQuery();
  const { isPurchasePending } = usePurchaseSync();

  const footer = query.data?.active ? (
    <Button label={t('common.done')} onPress={closeScreen} />
  ) : (
    <PurchaseActions isPurchasePending={isPurchasePending} />
  );

  return (
    <Screen exit="close" footer={query.data && footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={skeleton}>
        {(subscription) =>
          subscription.active ? (
            <ActivePlan subscription={subscription} />
          ) : (
            <PlanOffer subscription={subscription} isPurchasePending={isPurchasePending} />
          )
        }
      </QueryContent>
      <LegalLinks />
    </Screen>
  );
}
