import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '@/application/api/use-api';
import { emailSchema, useFormSubmit } from '@/application/interaction/forms';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function useForgotPasswordController() {
  const api = useApi();
  const navigation = useNavigation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({
    resolver: standardSchemaResolver(forgotPasswordSchema),
    defaultValues: { email },
  });
  const submitForm = useFormSubmit(form, async (body) => {
    await api.sendRequest('POST /v1/auth/password-reset', { body });
    if (navigation.isFocused()) router.replace({ pathname: '/reset-password', params: body });
  });

  return { control: form.control, submitForm };
}
