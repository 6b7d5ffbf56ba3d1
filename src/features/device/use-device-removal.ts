import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRemoveDevice } from '@/application/device/use-remove-device';
import { closeScreen } from '@/application/interaction/navigation';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useScreenExit } from '@/application/interaction/use-screen-exit';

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
