import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';

/** Opens Account from the screens that come before a home, and so before the Settings tab. */
export function AccountButton() {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={CircleUserRound}
      label={t('account.title')}
      onPress={() => router.push('/account')}
    />
  );
}
