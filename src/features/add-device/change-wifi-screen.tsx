import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeviceRoute } from '@/components/device/device-route';
import { DiscardGuard } from '@/components/forms/discard-guard';
import type { Device } from '@/models';

import { ConnectionStep } from './connection-step';
import { useChangeWifiController } from './use-change-wifi-controller';
import { WifiStep } from './wifi-step';

function ChangeWifiFlow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { flow, form, attempt, instruction, startConnection, abortConnection } =
    useChangeWifiController(device);
  const password = useWatch({ control: form.control, name: 'password' });

  if (attempt) {
    return (
      <ConnectionStep
        flow={flow}
        identity={device}
        attempt={attempt}
        cancelLabel={t('common.cancel')}
        onRetry={startConnection}
        onEditWifi={abortConnection}
        onCancel={abortConnection}
      />
    );
  }

  return (
    <>
      <WifiStep
        flow={flow}
        form={form}
        identity={device}
        instruction={instruction}
        submitLabel={t('addDevice.name.connect')}
        onSubmit={startConnection}
      />
      <DiscardGuard hasUnsavedChanges={password !== ''} />
    </>
  );
}

export function ChangeWifiScreen() {
  return (
    <DeviceRoute isOwnerOnly>{({ device }) => <ChangeWifiFlow device={device} />}</DeviceRoute>
  );
}
