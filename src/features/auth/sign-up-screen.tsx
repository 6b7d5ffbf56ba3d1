import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/forms/discard-guard';
import {
  FormEmailField,
  FormNewPasswordField,
  FormSubmit,
  FormTextField,
  getNextKeyProps,
} from '@/components/forms/form-fields';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { LinkButton } from '@/design-system';

import { BrandHalo } from './brand-halo';
import { useSignUpController } from './use-sign-up-controller';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { form, submitForm, isDirty, openSignIn } = useSignUpController();
  const { control } = form;

  return (
    <Screen
      title={t('auth.signUp.action')}
      footer={<FormSubmit control={control} label={t('auth.signUp.action')} onPress={submitForm} />}
    >
      <ScreenIntro
        picture={<BrandHalo />}
        title={t('auth.signUp.headline')}
        message={t('auth.signUp.message')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...getNextKeyProps(() => form.setFocus('email'))}
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.signUp.emailHint')}
        autoComplete="email"
        textContentType="username"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormNewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <LinkButton label={t('auth.signUp.signInLink')} onPress={openSignIn} />
      <DiscardGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}
