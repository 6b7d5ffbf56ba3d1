import { useTranslation } from 'react-i18next';

import { FormSubmit, FormTextField } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';

import { useChangeNameController } from './use-change-name-controller';

export function ChangeNameScreen() {
  const { t } = useTranslation();
  const { control, submitForm } = useChangeNameController();

  return (
    <Screen
      title={t('account.name.title')}
      footer={<FormSubmit control={control} label={t('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormNavigation control={control} />
    </Screen>
  );
}
