import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setSubmitError } from '@/application/forms';
import { closeScreen } from '@/application/navigation';
import { applyDevice } from '@/application/realtime/cache-updates';
import { useApi } from '@/application/use-api';
import { useFeedback } from '@/application/use-feedback';
import { useScreenExit } from '@/application/use-screen-exit';
import { DeviceNameFields, useDeviceNameForm } from '@/components/device-name-fields';
import { DeviceRoute } from '@/components/device-route';
import { DiscardGuard } from '@/components/discard-guard';
import { FormError } from '@/components/form-fields';
import { Screen } from '@/components/screen';
import { Button } from '@/design-system';
import type { Device, DeviceUpdate } from '@/models';

function useRenameController({ id: deviceId, room, name }: Device) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const form = useDeviceNameForm({ room, name });
  const { isDirty } = useFormState({ control: form.control });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (body: DeviceUpdate) =>
      api.sendRequest('PATCH /v1/devices/{deviceId}', { path: { deviceId }, body }),
    onSuccess: (device) => applyDevice(queryClient, device),
    onError: (error) => setSubmitError(form, error),
  });

  useScreenExit(isSuccess, () => {
    closeScreen();
    showToast('success', t('device.rename.done'));
  });

  return {
    form,
    isSaving: isPending,
    hasUnsavedChanges: isDirty && !isSuccess,
    submitForm: () => void form.handleSubmit((names) => mutate(names))(),
  };
}

function RenameForm({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { form, isSaving, hasUnsavedChanges, submitForm } = useRenameController(device);

  const footer = (
    <>
      <FormError control={form.control} />
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('device.rename.title')} footer={footer}>
      <DeviceNameFields form={form} homeId={device.homeId} onSubmit={submitForm} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

export function RenameScreen() {
  return <DeviceRoute isOwnerOnly>{({ device }) => <RenameForm device={device} />}</DeviceRoute>;
}
