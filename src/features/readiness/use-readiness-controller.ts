import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useCurrentHome } from '@/application/home/current-home';
import { useFeedback } from '@/application/interaction/use-feedback';
import { pushRegistrationKey } from '@/application/push/use-push-registration';
import { useReadiness } from '@/application/readiness/use-readiness';
import { useServices } from '@/application/services';

import { getNextStep, type Fix } from './readiness-view-model';

export function useReadinessController() {
  const home = useCurrentHome();
  const queryClient = useQueryClient();
  const { pushNotifications, location, phone } = useServices();
  const { showError } = useFeedback();
  const readiness = useReadiness(home.id);
  const nextStep = getNextStep(readiness.checks, home.role);

  const fixes: Record<Fix, () => Promise<unknown> | void> = {
    requestNotifications: () => pushNotifications.requestPermission(),
    openSettings: () => phone.openSettings(),
    openAlarmSettings: () => pushNotifications.openAlarmSettings(),
    // Not awaited, because registration retries until it succeeds.
    registerToken: () => void queryClient.resetQueries({ queryKey: pushRegistrationKey }),
    requestLocation: () => location.requestForegroundPermission(),
    requestBackgroundLocation: () => location.requestBackgroundPermission(),
    addDevice: () => router.push('/add-device'),
    openDevice: () => router.push(`/devices/${nextStep?.subjectId}`),
    openContacts: () => router.push('/contacts'),
  };

  const { mutate: applyFix } = useMutation({
    mutationFn: async (fix: Fix) => await fixes[fix](),
    onSuccess: () => void readiness.refreshChecks(),
    onError: showError,
  });

  return { ...readiness, nextStep, applyFix };
}
