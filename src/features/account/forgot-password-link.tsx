import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUserQuery } from '@/application/queries/account-queries';
import { LinkButton } from '@/design-system';

export function ForgotPasswordLink() {
  const { t } = useTranslation();
  const email = useUserQuery().data?.email;

  return (
    <LinkButton
      label={t('auth.forgotPassword.link')}
      onPress={() => router.push({ pathname: '/forgot-password', params: { email } })}
    />
  );
}
