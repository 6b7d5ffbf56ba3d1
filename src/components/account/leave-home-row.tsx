import { useQueryClient } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { useApi, type Api } from '@/application/api/use-api';
import { evictHome } from '@/application/home/home-selection';
import { useConfirmedAction } from '@/application/interaction/use-confirmed-action';
import { useFeedback } from '@/application/interaction/use-feedback';
import { ListRow } from '@/design-system';
import type { Home } from '@/models';

import { ConfirmDialog } from '../confirm-dialog';

async function deleteOwnMembership(api: Api, homeId: string): Promise<void> {
  const [user, members] = await Promise.all([
    api.sendRequest('GET /v1/me', {}),
    api.sendRequest('GET /v1/homes/{homeId}/members', { path: { homeId } }),
  ]);
  const membership = members.items.find(({ userId }) => userId === user.id);
  if (!membership) throw new Error(`user ${user.id} is not listed in home ${homeId}`);

  await api.sendRequest('DELETE /v1/homes/{homeId}/members/{membershipId}', {
    path: { homeId, membershipId: membership.id },
  });
}

export function LeaveHomeRow({ home: { id, name } }: { home: Home }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await deleteOwnMembership(api, id);
    evictHome(queryClient, id);
    showToast('success', t('members.leave.done', { name }));
  });

  return (
    <>
      <ListRow
        icon={DoorOpen}
        tone="danger"
        title={t('members.leave.action')}
        hasChevron={false}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t('members.leave.title', { name })}
        message={t('members.leave.message')}
        confirmLabel={t('members.leave.confirm')}
      />
    </>
  );
}
