import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconHalo } from '@/design-system';

export function NoAlerts({
  isFiltered,
  onClearFilters,
}: {
  isFiltered: boolean;
  onClearFilters: () => void;
}) {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconHalo icon={History} tone="info" />}
      title={t('history.empty.title')}
      message={t(isFiltered ? 'history.empty.filtered' : 'history.empty.unfiltered')}
    >
      {isFiltered ? (
        <Button
          variant="secondary"
          label={t('history.empty.clearFilters')}
          onPress={onClearFilters}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('history.empty.checkReadiness')}
          onPress={() => router.push('/readiness')}
        />
      )}
    </EmptyState>
  );
}
