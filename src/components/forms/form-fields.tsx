import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  Controller,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, TextField, type TextFieldProps } from '@/design-system';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** The last field of a form that sets a password. */
export function FormNewPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const { t } = useTranslation();

  return (
    <FormPasswordField
      autoComplete="new-password"
      returnKeyType="go"
      hint={t('auth.newPasswordHint')}
      {...props}
    />
  );
}

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <FormTextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** The field for an e-mailed invitation or password reset code. */
export function FormCodeField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      placeholder={t('auth.codePlaceholder')}
      {...props}
    />
  );
}

/** Props for a field whose return key calls `focusNextField` and keeps the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}

/** A failure of the whole submission, as set by `setSubmitError`. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<FormFieldProps<Values, Output>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" icon={CircleAlert} title={message} /> : null;
}

interface FormSubmitProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  variant?: 'primary' | 'danger';
  onPress: () => void;
}

/** The main button of a form, under its `FormError`. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  ...props
}: FormSubmitProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <FormError control={control} />
      <Button {...props} isBusy={isSubmitting} />
    </>
  );
}
