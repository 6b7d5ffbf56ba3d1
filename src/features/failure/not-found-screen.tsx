import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo } from '@/design-system';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen exit="none">
      <EmptyState
        picture={<IconHalo icon={Compass} tone="info" />}
        title={t('failure.notFound.title')}
        message={t('failure.notFound.message')}
      >
        <Button label={t('failure.notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
