import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
  useFormSubmit,
} from '@/application/interaction/forms';

import { useStartSession } from './use-start-session';

const signUpSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function useSignUpController() {
  const api = useApi();
  const startSession = useStartSession();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = useFormSubmit(form, async (body) => {
    await startSession(await api.sendRequest('POST /v1/auth/sign-up', { body }));
  });

  return {
    form,
    submitForm,
    isDirty,
    openSignIn: () =>
      router.push({ pathname: '/sign-in', params: { email: form.getValues('email') } }),
  };
}
