import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';

export function AuthButtons() {
  const { t } = useTranslation();

  return (
    <>
      <Button label={t('auth.signUp.action')} onPress={() => router.push('/sign-up')} />
      <Button
        variant="secondary"
        label={t('auth.signIn.action')}
        onPress={() => router.push('/sign-in')}
      />
    </>
  );
}
