import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/application/api/use-api';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useNow } from '@/application/lifecycle/use-now';
import { Button, Note } from '@/design-system';

// The server sends at most one code per address in this time.
const COOLDOWN_SECONDS = 60;

/** Offers another reset code once the cooldown of the one that was just sent has passed. */
export function ResendCode({ email }: { email: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const { showToast, showError } = useFeedback();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.sendRequest('POST /v1/auth/password-reset', { body: { email } }),
    onSuccess: () => {
      setSentAt(new Date());
      showToast('success', t('auth.resetPassword.resent'));
    },
    onError: showError,
  });

  const count = COOLDOWN_SECONDS - differenceInSeconds(now, sentAt);
  if (count > 0)
    return <Note icon={Clock} text={t('auth.resetPassword.resendCountdown', { count })} />;

  return (
    <Button
      variant="secondary"
      size="compact"
      label={t('auth.resetPassword.resend')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
