import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/application/services';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo, Text } from '@/design-system';

/** Replaces the root layout after a render error, so it can use neither navigation nor toasts. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  function retryWithoutCache() {
    // If stored data caused the error, it would cause it again on every attempt and every start.
    queryClient.removeQueries();
    void retry();
  }

  return (
    <Screen exit="none">
      <StatusBar style="light" />
      <EmptyState
        picture={<IconHalo icon={TriangleAlert} tone="warning" />}
        title={t('failure.error.title')}
        message={t('failure.error.message')}
      >
        <Button label={t('failure.error.action')} onPress={retryWithoutCache} />
        <Text variant="caption" align="center">
          {t('failure.error.hint')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
