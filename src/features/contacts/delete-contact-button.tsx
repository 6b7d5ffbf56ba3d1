import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/application/api/use-api';
import { useConfirmedAction } from '@/application/interaction/use-confirmed-action';
import { useFeedback } from '@/application/interaction/use-feedback';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/design-system';
import type { Contact } from '@/models';

import { updateCachedContacts } from './contact-cache';

export function DeleteContactButton({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { id: contactId, homeId, name } = contact;
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const deletion = useConfirmedAction(async () => {
    const path = { homeId, contactId };
    await api.sendRequest('DELETE /v1/homes/{homeId}/contacts/{contactId}', { path });
    updateCachedContacts(queryClient, homeId, (contacts) =>
      contacts.filter(({ id }) => id !== contactId),
    );
    showToast('success', t('contacts.delete.done', { name }));
  });

  return (
    <>
      <IconButton icon={Trash} label={t('contacts.delete.action')} onPress={deletion.openDialog} />
      <ConfirmDialog
        {...deletion.dialogProps}
        isDestructive
        title={t('contacts.delete.title', { name })}
        message={t('contacts.delete.message')}
        confirmLabel={t('contacts.delete.confirm')}
      />
    </>
  );
}
