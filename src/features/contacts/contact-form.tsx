import Info from 'lucide-react-native/icons/info';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormEmailField,
  FormSubmit,
  FormTextField,
  getNextKeyProps,
} from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { Note } from '@/design-system';
import type { Contact } from '@/models';

import { DeleteContactButton } from './delete-contact-button';
import { HazardPicker } from './hazard-picker';
import { useContactFormController } from './use-contact-form-controller';

export function ContactForm({ contact }: { contact?: Contact }) {
  const { t } = useTranslation();
  const { form, submitForm, phoneHint, emailHint } = useContactFormController(contact);
  const { control } = form;

  return (
    <Screen
      title={t(contact ? 'contacts.form.editTitle' : 'contacts.add')}
      action={contact && <DeleteContactButton contact={contact} />}
      footer={
        <FormSubmit control={control} label={t('contacts.form.action')} onPress={submitForm} />
      }
    >
      {/* Autofill is off throughout, since it would offer the user's own details. */}
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(() => form.setFocus('phone'))}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('contacts.form.phone')}
        hint={phoneHint}
        inputMode="tel"
        autoComplete="off"
        {...getNextKeyProps(() => form.setFocus('email'))}
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('contacts.form.email')}
        hint={emailHint}
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="hazards"
        render={({ field, fieldState }) => (
          <HazardPicker
            hazards={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {!contact && <Note icon={Info} text={t('contacts.form.consent')} />}
      <FormNavigation control={control} />
    </Screen>
  );
}
