import { isAfter } from 'date-fns/isAfter';
import { t } from 'i18next';

import { formatShortDate } from '@/content/format-time';
import type { Tone } from '@/design-system';
import type { Membership } from '@/models';

export function getInvitationStatus(
  { invitationExpiresAt: expiresAt }: Membership,
  now: Date,
): { label: string; tone: Tone } {
  if (!expiresAt || !isAfter(expiresAt, now)) {
    return { label: t('members.invitations.expired'), tone: 'warning' };
  }
  const date = formatShortDate(expiresAt, now);
  return { label: t('members.invitations.pending', { date }), tone: 'neutral' };
}
