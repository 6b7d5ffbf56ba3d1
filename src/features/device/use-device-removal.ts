import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/application/navigation';
import { useFeedback } from '@/application/use-feedback';
import { useRemoveDevice } from '@/application/use-remove-device';
import { useScreenExit } from '@/application/use-screen-exit';
import type { Device } from '@/models';

/** Removes `device` and then closes its screen. */
export function useDeviceRemoval(device: Device) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: useRemoveDevice(),
  });

  useScreenExit(isSuccess, () => {
    closeScreen();
    showToast('success', t('device.removal.done', { name: device.name }));
  });

  return {
    removeDevice: () => mutate(device),
    isRemoving: isPending,
    isRemoved: isSuccess,
    error,
    clearError: () => {
      if (error) reset();
    },
  };
}
