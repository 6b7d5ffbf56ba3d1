import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/application/api/use-api';
import { useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';
import { applyDevice } from '@/application/realtime/cache-updates';
import { DeviceRoute } from '@/components/device/device-route';
import { DeviceNameFields, useDeviceNameForm } from '@/components/forms/device-name-fields';
import { FormSubmit } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import type { Device } from '@/models';

function RenameForm({ device: { id: deviceId, homeId, room, name } }: { device: Device }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const form = useDeviceNameForm({ room, name });
  const submitForm = useFormSubmit(form, async (body) => {
    const path = { deviceId };
    applyDevice(queryClient, await api.sendRequest('PATCH /v1/devices/{deviceId}', { path, body }));
    showToast('success', t('device.rename.done'));
  });

  return (
    <Screen
      title={t('device.rename.title')}
      footer={<FormSubmit control={form.control} label={t('common.save')} onPress={submitForm} />}
    >
      <DeviceNameFields form={form} homeId={homeId} onSubmit={submitForm} />
      <FormNavigation control={form.control} />
    </Screen>
  );
}

export function RenameScreen() {
  return <DeviceRoute isOwnerOnly>{({ device }) => <RenameForm device={device} />}</DeviceRoute>;
}
