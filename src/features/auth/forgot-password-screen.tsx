import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { FormEmailField, FormSubmit } from '@/components/forms/form-fields';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { IconHalo, LinkButton } from '@/design-system';

import { useForgotPasswordController } from './use-forgot-password-controller';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { control, submitForm } = useForgotPasswordController();

  return (
    <Screen
      title={t('auth.resetPassword.title')}
      footer={
        <FormSubmit
          control={control}
          label={t('auth.forgotPassword.action')}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro
        picture={<IconHalo icon={KeyRound} tone="info" />}
        title={t('auth.forgotPassword.headline')}
        message={t('auth.forgotPassword.message')}
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <LinkButton
        label={t('auth.forgotPassword.hasCode')}
        onPress={() => router.replace('/reset-password')}
      />
    </Screen>
  );
}
