import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/application/session/use-sign-out';
import { ListRow } from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

import { ConfirmDialog } from '../confirm-dialog';

export function SignOutRow() {
  const { t } = useTranslation();
  const { openDialog, dialogProps } = useSignOut();
  const connectivity = useIsOffline() ? 'offline' : 'online';

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        subtitle={t('account.signOut.detail')}
        hasChevron={false}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t(`account.signOut.${connectivity}.title`)}
        message={t(`account.signOut.${connectivity}.message`)}
        confirmLabel={t(`account.signOut.${connectivity}.confirm`)}
      />
    </>
  );
}
