import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useCurrentHome } from '@/application/home/current-home';
import { useNow } from '@/application/lifecycle/use-now';
import { useSubscriptionQuery, useUserQuery } from '@/application/queries/account-queries';
import { useContactsQuery, useMembersQuery } from '@/application/queries/home-queries';
import { useReadinessIssueCount } from '@/application/readiness/use-readiness';
import { useServices } from '@/application/services';

import { summarizeContacts, summarizeMembers, summarizeSubscription } from './settings-view-model';

/** A summary is undefined until its data loads. Its row opens regardless. */
export function useSettingsController() {
  const home = useCurrentHome();
  const now = useNow();
  const { data: user } = useUserQuery();
  const { data: subscription } = useSubscriptionQuery();
  const { data: contacts } = useContactsQuery(home.id);
  const { data: memberships } = useMembersQuery(home.id);

  return {
    homeName: home.name,
    version: useServices().appInfo.version,
    issueCount: useReadinessIssueCount(home.id),
    temperatureUnit: useTemperatureUnit(),
    summaries: {
      contacts: contacts && summarizeContacts(contacts.items),
      members: memberships && user && summarizeMembers(memberships, user.id),
      subscription: subscription && summarizeSubscription(subscription, now),
    },
  };
}
