import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import {
  FormNewPasswordField,
  FormPasswordField,
  FormSubmit,
  getNextKeyProps,
} from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { Note } from '@/design-system';

import { ForgotPasswordLink } from './forgot-password-link';
import { useChangePasswordController } from './use-change-password-controller';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { form, submitForm } = useChangePasswordController();
  const { control } = form;

  return (
    <Screen
      title={t('account.password.title')}
      footer={<FormSubmit control={control} label={t('common.save')} onPress={submitForm} />}
    >
      <FormPasswordField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        autoComplete="current-password"
        {...getNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <FormNewPasswordField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
      <Note icon={Smartphone} text={t('auth.resetPassword.otherPhones')} />
      <ForgotPasswordLink />
      <FormNavigation control={control} />
    </Screen>
  );
}
