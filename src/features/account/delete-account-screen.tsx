import CreditCard from 'lucide-react-native/icons/credit-card';
import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { FormPasswordField, FormSubmit } from '@/components/forms/form-fields';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { Banner, IconDisc, List, ListRow, ListSkeleton } from '@/design-system';
import type { Home } from '@/models';

import { ForgotPasswordLink } from './forgot-password-link';
import { useDeleteAccountController } from './use-delete-account-controller';

const roleAppearances = {
  owner: { icon: House, tone: 'danger' },
  member: { icon: DoorOpen, tone: 'neutral' },
} as const;

function DeletionSummary({ homes }: { homes: Home[] }) {
  const { t } = useTranslation();

  return (
    <List>
      <ListRow
        leading={<IconDisc icon={UserRound} tone="danger" />}
        title={t('account.delete.profile')}
        subtitle={t('account.delete.profileDetail')}
      />
      {homes.map(({ id, name, role }) => (
        <ListRow
          key={id}
          leading={<IconDisc {...roleAppearances[role]} />}
          title={name}
          subtitle={t(`account.delete.${role}`)}
        />
      ))}
    </List>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { control, submitForm, homesQuery, isSubscribed } = useDeleteAccountController();

  return (
    <Screen
      title={t('account.delete.title')}
      footer={
        <FormSubmit
          control={control}
          variant="danger"
          label={t('account.delete.action')}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro title={t('account.delete.headline')} message={t('account.delete.message')} />
      <QueryContent query={homesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(homes) => <DeletionSummary homes={homes} />}
      </QueryContent>
      {isSubscribed && (
        <Banner
          tone="warning"
          icon={CreditCard}
          title={t('account.delete.subscription.title')}
          message={t('account.delete.subscription.message')}
        />
      )}
      {/* The return key only closes the keyboard, so that deleting takes a deliberate tap. */}
      <FormPasswordField
        control={control}
        name="password"
        label={t('account.delete.password')}
        autoComplete="current-password"
        returnKeyType="done"
      />
      <ForgotPasswordLink />
    </Screen>
  );
}
