import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import {
  FormCodeField,
  FormNewPasswordField,
  FormSubmit,
  getNextKeyProps,
} from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { IconHalo, Note } from '@/design-system';

import { ResendCode } from './resend-code';
import { useResetPasswordController } from './use-reset-password-controller';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { form, submitForm, email } = useResetPasswordController();
  const { control } = form;

  return (
    <Screen
      title={t('auth.resetPassword.title')}
      footer={
        <FormSubmit control={control} label={t('auth.resetPassword.action')} onPress={submitForm} />
      }
    >
      <ScreenIntro
        picture={<IconHalo icon={email ? MailCheck : KeyRound} tone="info" />}
        title={t(email ? 'auth.resetPassword.sentHeadline' : 'auth.resetPassword.headline')}
        message={
          email ? t('auth.resetPassword.sentMessage', { email }) : t('auth.resetPassword.message')
        }
      />
      <FormCodeField
        control={control}
        name="code"
        label={t('auth.resetPassword.code')}
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormNewPasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
      <Note icon={Smartphone} text={t('auth.resetPassword.otherPhones')} />
      {email ? <ResendCode email={email} /> : null}
      <FormNavigation control={control} />
    </Screen>
  );
}
