import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { useUserQuery } from '@/application/queries/account-queries';
import { useMembersQuery } from '@/application/queries/home-queries';
import { LeaveHomeRow } from '@/components/account/leave-home-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo, List, ListSkeleton, Section, Text } from '@/design-system';
import type { Home, Membership } from '@/models';

import { InvitationCard } from './invitation-card';
import { MemberRow } from './member-row';

function MemberList({ home, memberships }: { home: Home; memberships: Membership[] }) {
  const { t } = useTranslation();
  const { data: user } = useUserQuery();
  const isOwner = home.role === 'owner';
  const members = memberships.filter(({ status }) => status === 'active');
  const invitations = memberships.filter(({ status }) => status === 'pending');

  return (
    <>
      <List>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isCurrentUser={member.userId === user?.id}
            canRemove={isOwner}
          />
        ))}
        {!isOwner && <LeaveHomeRow home={home} />}
      </List>
      {invitations.length > 0 && (
        <Section level="group" title={t('members.invitations.title')}>
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        </Section>
      )}
      {memberships.length === 1 && (
        <EmptyState
          picture={<IconHalo icon={UsersRound} tone="info" />}
          title={t('members.alone.title')}
          message={t('members.alone.message')}
        />
      )}
    </>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const membersQuery = useMembersQuery(home.id);

  const inviteButton = home.role === 'owner' && (
    <Button
      icon={UserRoundPlus}
      label={t('members.invite.title')}
      onPress={() => router.push('/members/invite')}
    />
  );

  return (
    <Screen title={t('members.title')} footer={inviteButton} onRefresh={membersQuery.refetch}>
      <Text>{t('members.intro', { name: home.name })}</Text>
      <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(memberships) => <MemberList home={home} memberships={memberships} />}
      </QueryContent>
    </Screen>
  );
}
