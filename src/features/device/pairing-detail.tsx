import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import type { RoutedDevice } from '@/components/device-route';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Button, EmptyState } from '@/design-system';
import type { Device } from '@/models';

import { DeviceFrame } from './device-frame';
import { useDeviceRemoval } from './use-device-removal';

function PairingActions({ device }: { device: Device }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { removeDevice, isRemoving, isRemoved, error, clearError } = useDeviceRemoval(device);

  return (
    <>
      <Button
        label={t('device.pairing.resume')}
        onPress={() => router.push(`/devices/${device.id}/wifi`)}
      />
      <Button
        variant="secondary"
        label={t('addDevice.connection.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...t('addDevice.connection.cancelDialog', { returnObjects: true })}
        isDestructive
        isOpen={isConfirming && !isRemoved}
        isBusy={isRemoving}
        error={error}
        onConfirm={removeDevice}
        onCancel={() => {
          clearError();
          setIsConfirming(false);
        }}
      />
    </>
  );
}

export function PairingDetail({ device, isOwner }: RoutedDevice) {
  const { t } = useTranslation();

  return (
    <DeviceFrame device={device} footer={isOwner && <PairingActions device={device} />}>
      <EmptyState
        picture={<DeviceIllustration model={device.model} size={128} tone="info" />}
        title={t('device.pairing.title')}
        message={t(isOwner ? 'device.pairing.owner' : 'device.pairing.member')}
      />
    </DeviceFrame>
  );
}
