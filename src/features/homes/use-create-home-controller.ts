import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/application/api/use-api';
import { cacheHome } from '@/application/home/home-selection';
import { useFormSubmit } from '@/application/interaction/forms';
import { useHomesQuery } from '@/application/queries/home-queries';
import { useServices } from '@/application/services';
import { selectHome } from '@/store/preferences-store';

import { useHomeForm } from './home-form';

export function useCreateHomeController() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { phone } = useServices();
  const isFirstHome = useHomesQuery().data?.length === 0;
  const form = useHomeForm({
    name: '',
    pin: null,
    address: '',
    timeZone: phone.getLocale().timeZone,
  });

  const submitForm = useFormSubmit(form, async ({ name, pin, address, timeZone }) => {
    const body = { name, ...pin, address: address || undefined, timezone: timeZone };
    const home = await api.sendRequest('POST /v1/homes', { body });
    cacheHome(queryClient, home);
    selectHome(home.id);
    phone.playHaptic('success');
  });

  return { control: form.control, submitForm, isFirstHome };
}
