import { useMutation, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyEvent } from '@/application/realtime/cache-updates';
import { useApi } from '@/application/use-api';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Button, type Tone } from '@/design-system';
import { getThreat } from '@/models/alarm-type';
import { useIsOffline } from '@/store/connectivity-store';

import type { AlarmAction } from './actions-view-model';
import type { Alarm } from './alarm';

interface ResolveButtonProps {
  alarm: Alarm;
  variant: AlarmAction['variant'];
  tone?: Tone;
}

export function ResolveButton({ alarm, variant, tone }: ResolveButtonProps) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  const resolution = useMutation({
    mutationFn: () =>
      api.sendRequest('POST /v1/events/{eventId}/resolution', { path: { eventId: alarm.id } }),
    onSuccess: (event) => {
      setIsConfirming(false);
      applyEvent(queryClient, event);
    },
  });

  function openConfirmation() {
    resolution.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant={variant}
        tone={tone}
        size={variant === 'plain' ? 'compact' : 'regular'}
        icon={variant === 'plain' ? undefined : Check}
        label={t('alarm.resolve.action')}
        disabled={isOffline}
        onPress={openConfirmation}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('alarm.resolve.title')}
        message={t(`alarm.resolve.${getThreat(alarm.type)}`)}
        confirmLabel={t('alarm.resolve.confirm')}
        isBusy={resolution.isPending}
        error={resolution.error}
        onConfirm={resolution.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
