import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo } from '@/design-system';

interface SubscriptionGateProps {
  title: string;
  skeleton: ReactNode;
  /** The screen that a subscriber sees. */
  children: ReactNode;
}

export function SubscriptionGate({ title, skeleton, children }: SubscriptionGateProps) {
  const { t } = useTranslation();
  const query = useSubscriptionQuery();

  if (query.data?.active) return children;

  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            picture={<IconHalo icon={Lock} tone="info" />}
            title={t('reports.locked.title')}
            message={t('reports.locked.message')}
          >
            <Button
              label={t('subscription.seePlan')}
              onPress={() => router.push('/subscription')}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
