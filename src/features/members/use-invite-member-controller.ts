import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { emailSchema, useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';

import { cacheMembership } from './use-membership-actions';

const invitationSchema = z.object({ email: emailSchema });

export function useInviteMemberController(homeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: standardSchemaResolver(invitationSchema),
    defaultValues: { email: '' },
  });

  const submitForm = useFormSubmit(form, async (body) => {
    const path = { homeId };
    const invitation = await api.sendRequest('POST /v1/homes/{homeId}/members', { path, body });
    cacheMembership(queryClient, invitation);
    showToast('success', t('members.invite.done', { email: invitation.invitedEmail }));
  });

  return { control: form.control, submitForm };
}
