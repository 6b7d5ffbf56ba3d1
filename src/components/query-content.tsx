import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/application/api/error-message';
import { hasErrorCode } from '@/application/services/api-transport';
import { Button, EmptyState, IconHalo, spacing } from '@/design-system';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks in the shape of the content. */
  skeleton: ReactNode;
  /** Omit it where the caller renders another screen once there is data. */
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data if it has any, even if stale; else its error, or a skeleton. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  // A refetch without data resets `query.error`. Keeping it stops the screen flickering as it polls.
  const [lastError, setLastError] = useState(query.error);
  const error = query.data === undefined ? (query.error ?? lastError) : null;
  if (error !== lastError) setLastError(error);

  if (query.data !== undefined) return children?.(query.data);

  if (hasErrorCode(error, 'notFound')) {
    return (
      <EmptyState
        picture={<IconHalo icon={SearchX} tone="neutral" />}
        title={t('common.notFound')}
        message={getErrorMessage(error)}
      />
    );
  }

  if (error) {
    return (
      <EmptyState
        picture={<IconHalo icon={CloudOff} tone="neutral" />}
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
