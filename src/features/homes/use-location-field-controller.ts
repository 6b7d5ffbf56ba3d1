import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { useLocationPermissionQuery } from '@/application/queries/permission-queries';
import { useServices } from '@/application/services';
import type { Coordinates } from '@/application/services/location';

import type { HomeFormControl } from './home-form';
import { locateHome } from './locate-home';

export function useLocationFieldController(control: HomeFormControl, radiusM: number) {
  const { location, phone, HomeMap } = useServices();
  const permissionQuery = useLocationPermissionQuery();
  const { field, fieldState } = useController({ control, name: 'pin' });
  const locating = useMutation({
    mutationFn: () => locateHome(location, radiusM),
    onSettled: () => void permissionQuery.refetch(),
  });

  function setPin(pin: Coordinates) {
    field.onChange(pin);
    phone.playHaptic('selection');
  }

  return {
    pin: field.value ?? undefined,
    error: fieldState.error?.message,
    problem: locating.data?.problem,
    isLocating: locating.isPending,
    locatePhone: () =>
      locating.mutate(undefined, {
        onSuccess: ({ pin, problem }) => {
          // An approximate pin is useful only on a map, where the user can correct it.
          if (pin && (HomeMap || !problem)) setPin(pin);
        },
      }),
    movePin: (pin: Coordinates) => {
      // Also discards a pending fix, which would otherwise replace the user's choice.
      locating.reset();
      setPin(pin);
    },
  };
}
