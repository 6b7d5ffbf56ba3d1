import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { Avatar, Badge, IconButton, ListRow, useStackedLayout } from '@/design-system';
import type { Membership } from '@/models';

import { useMembershipRemoval } from './use-membership-actions';

interface MemberRowProps {
  member: Membership;
  isCurrentUser: boolean;
  canRemove: boolean;
}

export function MemberRow({ member, isCurrentUser, canRemove }: MemberRowProps) {
  const { t } = useTranslation();
  const name = member.displayName ?? member.invitedEmail;
  const { openDialog, dialogProps } = useMembershipRemoval(
    member,
    t('members.remove.done', { name }),
  );

  const isStacked = useStackedLayout();
  const roleLabel = member.role === 'owner' ? t('homes.roles.owner') : undefined;
  const roleBadge = roleLabel && !isStacked && <Badge tone="neutral" label={roleLabel} />;
  const removeButton = canRemove && (
    <IconButton
      icon={UserRoundMinus}
      label={t('members.remove.action', { name })}
      onPress={openDialog}
    />
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={isCurrentUser ? t('members.ownName', { name }) : name}
        subtitle={member.email}
        value={isStacked ? roleLabel : undefined}
        trailing={roleLabel ? roleBadge : removeButton}
      />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t('members.remove.title', { name })}
        message={t('members.remove.message')}
        confirmLabel={t('members.remove.confirm')}
      />
    </>
  );
}
