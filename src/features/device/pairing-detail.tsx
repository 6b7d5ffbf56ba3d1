import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Button, EmptyState } from '@/design-system';
import type { Device } from '@/models';

import { DeviceFrame, type DeviceDetailProps } from './device-frame';
import type { DeviceRemoval } from './use-device-removal';

function PairingActions({ device, removal }: { device: Device; removal: DeviceRemoval }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { removeDevice, isRemoving, isRemoved, error, clearError } = removal;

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
        onConfirm={() => removeDevice(device)}
        onCancel={() => {
          clearError();
          setIsConfirming(false);
        }}
      />
    </>
  );
}

export function PairingDetail({ device, isOwner, removal }: DeviceDetailProps) {
  const { t } = useTranslation();

  return (
    <DeviceFrame
      device={device}
      footer={isOwner && <PairingActions device={device} removal={removal} />}
    >
      <EmptyState
        picture={<DeviceIllustration model={device.model} size={128} tone="info" />}
        title={t('device.pairing.title')}
        message={t(isOwner ? 'device.pairing.owner' : 'device.pairing.member')}
      />
    </DeviceFrame>
  );
}
