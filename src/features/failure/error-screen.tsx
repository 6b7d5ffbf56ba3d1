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

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen exit="none">
      <StatusBar style="light" />
      <EmptyState
        picture={<IconHalo icon={TriangleAlert} tone="warning" />}
        title={t('failure.error.title')}
        message={t('failure.error.message')}
      >
        <Button label={t('failure.error.action')} onPress={() => void retry()} />
        <Text variant="caption" align="center">
          {t('failure.error.hint')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
