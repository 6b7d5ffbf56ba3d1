import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/application/navigation';
import { useFeedback } from '@/application/use-feedback';
import { useRemoveDevice } from '@/application/use-remove-device';
import { useScreenExit } from '@/application/use-screen-exit';

/** Removes a device and then closes its screen. */
export function useDeviceRemoval() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const {
    mutate,
    variables: device,
    isPending,
    isSuccess,
    error,
    reset,
  } = useMutation({
    mutationFn: useRemoveDevice(),
  });

  useScreenExit(isSuccess, () => {
    closeScreen();
    if (device) showToast('success', t('device.removal.done', { name: device.name }));
  });

  return {
    removeDevice: mutate,
    isRemoving: isPending,
    isRemoved: isSuccess,
    error,
    clearError: () => {
      if (error) reset();
    },
  };
}

export type DeviceRemoval = ReturnType<typeof useDeviceRemoval>;
