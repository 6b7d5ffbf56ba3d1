import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FormEmailField,
  FormPasswordField,
  FormSubmit,
  getNextKeyProps,
} from '@/components/forms/form-fields';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { Banner, LinkButton } from '@/design-system';

import { BrandHalo } from './brand-halo';
import { useSignInController } from './use-sign-in-controller';

export function SignInScreen() {
  const { t } = useTranslation();
  const { form, submitForm, isExpired, openForgotPassword, openSignUp } = useSignInController();
  const { control } = form;

  return (
    <Screen
      title={t('auth.signIn.action')}
      exit={isExpired ? 'none' : 'back'}
      footer={<FormSubmit control={control} label={t('auth.signIn.action')} onPress={submitForm} />}
    >
      {isExpired ? (
        <Banner
          tone="warning"
          icon={LogOut}
          title={t('auth.signIn.expired.title')}
          message={t('auth.signIn.expired.message')}
        />
      ) : (
        <ScreenIntro
          picture={<BrandHalo />}
          title={t('auth.signIn.headline')}
          message={t('auth.signIn.message')}
        />
      )}
      <FormEmailField
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        textContentType="username"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View>
        <LinkButton label={t('auth.forgotPassword.link')} onPress={openForgotPassword} />
        <LinkButton label={t('auth.signIn.signUpLink')} onPress={openSignUp} />
      </View>
    </Screen>
  );
}
