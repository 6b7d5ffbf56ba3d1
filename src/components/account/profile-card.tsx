import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useSubscriptionQuery, useUserQuery } from '@/application/queries/account-queries';
import { Avatar, Badge, Card, IconDisc, ListRow, useStackedLayout } from '@/design-system';

/** The signed-in user. Until the user has loaded, it reads "Account" and still opens. */
export function ProfileCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { data: user } = useUserQuery();
  const { data: subscription } = useSubscriptionQuery();
  const hasBadge = !useStackedLayout() && subscription?.active;

  return (
    <Card holdsRow>
      <ListRow
        leading={
          user ? <Avatar name={user.displayName} /> : <IconDisc icon={UserRound} tone="neutral" />
        }
        title={user?.displayName ?? t('account.title')}
        subtitle={user?.email}
        trailing={hasBadge && <Badge tone="info" label={t('settings.plus.badge')} />}
        onPress={onPress}
      />
    </Card>
  );
}
