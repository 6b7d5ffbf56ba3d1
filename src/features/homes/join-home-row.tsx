import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system';

export function JoinHomeRow() {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={MailOpen}
      title={t('homes.add.join')}
      subtitle={t('homes.add.joinDetail')}
      onPress={() => router.push('/invitation')}
    />
  );
}
