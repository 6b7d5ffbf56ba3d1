import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/application/api/use-api';
import { cacheHome, evictHome } from '@/application/home/home-selection';
import { useFormSubmit } from '@/application/interaction/forms';
import { useConfirmedAction } from '@/application/interaction/use-confirmed-action';
import { useFeedback } from '@/application/interaction/use-feedback';
import type { Home } from '@/models';

import { useHomeForm } from './home-form';

export function useEditHomeController(home: Home) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const path = { homeId: home.id };
  const form = useHomeForm({
    name: home.name,
    pin: { lat: home.lat, lon: home.lon },
    address: home.address ?? '',
    timeZone: home.timezone,
  });

  const submitForm = useFormSubmit(form, async ({ name, pin, address, timeZone }) => {
    // Moving a home resets every member's presence, so unchanged coordinates are left out.
    const hasMoved = pin.lat !== home.lat || pin.lon !== home.lon;
    const body = { name, address, timezone: timeZone, ...(hasMoved && pin) };
    cacheHome(queryClient, await api.sendRequest('PATCH /v1/homes/{homeId}', { path, body }));
    showToast('success', t('homes.details.saved'));
  });

  const deletion = useConfirmedAction(async () => {
    await api.sendRequest('DELETE /v1/homes/{homeId}', { path });
    evictHome(queryClient, home.id);
    showToast('success', t('homes.delete.done', { name: home.name }));
  });

  return { control: form.control, submitForm, deletion };
}
