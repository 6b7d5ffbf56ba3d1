import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/application/lifecycle/use-now';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Button, Card, Grid, IconDisc, ListRow, spacing } from '@/design-system';
import type { Membership } from '@/models';

import { getInvitationStatus } from './member-view-model';
import { useInvitationResend, useMembershipRemoval } from './use-membership-actions';

export function InvitationCard({ invitation }: { invitation: Membership }) {
  const { t } = useTranslation();
  const { label, tone } = getInvitationStatus(invitation, useNow());
  const resend = useInvitationResend(invitation);
  const revocation = useMembershipRemoval(invitation, t('members.revoke.done'));
  const email = invitation.invitedEmail;

  return (
    <Card holdsRow style={styles.card}>
      <ListRow leading={<IconDisc icon={Mail} tone={tone} />} title={email} subtitle={label} />
      <View style={styles.actions}>
        <Grid>
          <Button
            variant="secondary"
            size="compact"
            label={t('members.invitations.resend')}
            isBusy={resend.isPending}
            onPress={resend.mutate}
          />
          <Button
            variant="secondary"
            size="compact"
            label={t('members.revoke.action')}
            onPress={revocation.openDialog}
          />
        </Grid>
      </View>
      <ConfirmDialog
        {...revocation.dialogProps}
        isDestructive
        title={t('members.revoke.title')}
        message={t('members.revoke.message', { email })}
        confirmLabel={t('members.revoke.confirm')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  actions: { padding: spacing.xs },
});
