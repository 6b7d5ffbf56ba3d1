import { useUserQuery } from '../queries/account-queries';
import { useMembersQuery } from '../queries/home-queries';

export interface MemberNames {
  currentUserId?: string;
  /** Undefined for someone who is no longer a member. */
  getName: (userId: string) => string | undefined;
}

export function useMemberNames(homeId: string): MemberNames {
  const { data: user } = useUserQuery();
  const { data: members } = useMembersQuery(homeId);

  return {
    currentUserId: user?.id,
    getName: (userId) => members?.find((member) => member.userId === userId)?.displayName,
  };
}
