import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { currentPasswordSchema, emailSchema, useFormSubmit } from '@/application/interaction/forms';
import { useSessionStore } from '@/store/session-store';

import { useStartSession } from './use-start-session';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function useSignInController() {
  const api = useApi();
  const startSession = useStartSession();
  const { email } = useLocalSearchParams<{ email?: string }>();
  const isExpired = useSessionStore((state) => state.status === 'expired');
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: email ?? expiredEmail ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, async (body) => {
    await startSession(await api.sendRequest('POST /v1/auth/sign-in', { body }));
  });

  const getParams = () => ({ email: form.getValues('email') });

  return {
    form,
    submitForm,
    isExpired,
    openForgotPassword: () => router.push({ pathname: '/forgot-password', params: getParams() }),
    openSignUp: () => router.dismissTo({ pathname: '/sign-up', params: getParams() }),
  };
}
