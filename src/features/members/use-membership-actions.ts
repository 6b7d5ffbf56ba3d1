import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/application/api/use-api';
import { useConfirmedAction } from '@/application/interaction/use-confirmed-action';
import { useFeedback } from '@/application/interaction/use-feedback';
import { queryKeys } from '@/application/queries/query-keys';
import { updateCachedData, upsertById } from '@/application/realtime/cache-updates';
import type { Membership } from '@/models';

export function cacheMembership(queryClient: QueryClient, membership: Membership): void {
  updateCachedData<Membership[]>(queryClient, queryKeys.members(membership.homeId), (members) =>
    upsertById(members, membership),
  );
}

/** Removes a member or revokes an invitation, after a confirmation. */
export function useMembershipRemoval({ id, homeId }: Membership, successMessage: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();

  return useConfirmedAction(async () => {
    const path = { homeId, membershipId: id };
    await api.sendRequest('DELETE /v1/homes/{homeId}/members/{membershipId}', { path });
    updateCachedData<Membership[]>(queryClient, queryKeys.members(homeId), (members) =>
      members.filter((member) => member.id !== id),
    );
    showToast('success', successMessage);
  });
}

export function useInvitationResend({ id, homeId }: Membership) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showError } = useFeedback();

  return useMutation({
    mutationFn: () =>
      api.sendRequest('POST /v1/homes/{homeId}/members/{membershipId}/invitation', {
        path: { homeId, membershipId: id },
      }),
    onSuccess: (invitation) => {
      cacheMembership(queryClient, invitation);
      showToast('success', t('members.invitations.resent', { email: invitation.invitedEmail }));
    },
    onError: showError,
  });
}
