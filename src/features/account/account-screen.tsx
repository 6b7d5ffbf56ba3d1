import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ProfileCard } from '@/components/account/profile-card';
import { SignOutRow } from '@/components/account/sign-out-row';
import { Screen } from '@/components/screen';
import { List, ListRow } from '@/design-system';

export function AccountScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.title')}>
      <ProfileCard />
      <List>
        <ListRow
          icon={Pencil}
          title={t('account.name.title')}
          onPress={() => router.push('/account/name')}
        />
        <ListRow
          icon={KeyRound}
          title={t('account.password.title')}
          onPress={() => router.push('/account/password')}
        />
        <SignOutRow />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('account.delete.title')}
          subtitle={t('account.delete.detail')}
          onPress={() => router.push('/account/delete')}
        />
      </List>
    </Screen>
  );
}
