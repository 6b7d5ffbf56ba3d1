import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useResetToDashboard } from '@/application/home-selection';
import { AccountButton } from '@/components/account-button';
import { FormSubmit } from '@/components/form-fields';
import { FormNavigation } from '@/components/form-navigation';
import { Screen } from '@/components/screen';
import { Card, Text } from '@/design-system';

import { HomeFields } from './home-fields';
import { JoinHomeRow } from './join-home-row';
import { LostHomeBanner } from './lost-home-banner';
import { useCreateHomeController } from './use-create-home-controller';

// The radius that the server gives every new home.
const NEW_HOME_RADIUS_M = 150;

export function CreateHomeScreen() {
  const { t } = useTranslation();
  const { control, submitForm, isFirstHome } = useCreateHomeController();
  const resetToDashboard = useResetToDashboard();

  return (
    <Screen
      title={t('homes.create.title')}
      onExit={() => router.dismissTo('/homes')}
      action={isFirstHome && <AccountButton />}
      footer={
        <FormSubmit control={control} label={t('homes.create.action')} onPress={submitForm} />
      }
    >
      {isFirstHome && <LostHomeBanner />}
      {isFirstHome && (
        <Card holdsRow>
          <JoinHomeRow />
        </Card>
      )}
      <Text role="heading" variant="title">
        {t('homes.create.headline')}
      </Text>
      <HomeFields control={control} radiusM={NEW_HOME_RADIUS_M} />
      <FormNavigation control={control} onSaved={resetToDashboard} />
    </Screen>
  );
}
