import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResetToDashboard } from '@/application/home/home-selection';
import { AccountButton } from '@/components/account/account-button';
import { FormSubmit } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { LinkButton, spacing, Text } from '@/design-system';

import { HomeFields } from './home-fields';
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
      <Text role="heading" variant="title">
        {t('homes.create.headline')}
      </Text>
      {isFirstHome && (
        <View style={styles.joinLink}>
          <LinkButton
            label={t('homes.create.joinLink')}
            onPress={() => router.push('/invitation')}
          />
        </View>
      )}
      <HomeFields control={control} radiusM={NEW_HOME_RADIUS_M} />
      <FormNavigation control={control} onSaved={resetToDashboard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its text and overlaps the gaps around it.
  joinLink: { marginTop: -spacing.xl, marginBottom: -spacing.sm },
});
