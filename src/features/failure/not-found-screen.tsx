import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo } from '@/design-system';
import { useIsSignedIn } from '@/store/session-store';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const firstRoute = useIsSignedIn() ? '/' : '/welcome';

  return (
    <Screen exit="none">
      <EmptyState
        picture={<IconHalo icon={Compass} tone="info" />}
        title={t('failure.notFound.title')}
        message={t('failure.notFound.message')}
      >
        <Button label={t('failure.notFound.action')} onPress={() => router.dismissTo(firstRoute)} />
      </EmptyState>
    </Screen>
  );
}
