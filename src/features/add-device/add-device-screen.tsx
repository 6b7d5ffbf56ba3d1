import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { closeScreen } from '@/application/interaction/navigation';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo } from '@/design-system';

import { ConnectionStep } from './connection-step';
import { NameStep } from './name-step';
import { ScanStep } from './scan-step';
import { SerialStep } from './serial-step';
import { useAddDeviceController, type AddDeviceController } from './use-add-device-controller';
import { useCameraAccess } from './use-camera-access';
import { WifiStep } from './wifi-step';

function IdentityStep({ controller }: { controller: AddDeviceController }) {
  const { flow, serialForm, isTypingSerial, setIsTypingSerial, acceptIdentity } = controller;
  const cameraAccess = useCameraAccess(!isTypingSerial);

  if (isTypingSerial || cameraAccess === 'denied') {
    return (
      <SerialStep
        flow={flow}
        form={serialForm}
        isCameraDenied={cameraAccess === 'denied'}
        onIdentified={acceptIdentity}
        onScanCode={() => setIsTypingSerial(false)}
      />
    );
  }

  return (
    <ScanStep
      flow={flow}
      hasCameraAccess={cameraAccess === 'granted'}
      onIdentified={acceptIdentity}
      onTypeSerial={() => setIsTypingSerial(true)}
    />
  );
}

function CurrentStep({ controller }: { controller: AddDeviceController }) {
  const { t } = useTranslation();
  const { flow, identity, attempt, wifiForm, nameForm, openStep, startConnection } = controller;

  if (!identity || flow.currentStep === 'identity') return <IdentityStep controller={controller} />;

  if (attempt) {
    return (
      <ConnectionStep
        flow={flow}
        identity={identity}
        attempt={attempt}
        cancelLabel={t('addDevice.connection.cancel')}
        onRetry={startConnection}
        onEditWifi={() => openStep('wifi')}
        onCancel={controller.requestCancellation}
      />
    );
  }

  if (flow.currentStep === 'name') {
    return (
      <NameStep flow={flow} form={nameForm} model={identity.model} onSubmit={startConnection} />
    );
  }

  return (
    <WifiStep
      flow={flow}
      form={wifiForm}
      identity={identity}
      submitLabel={t('common.next')}
      onSubmit={() => openStep('name')}
    />
  );
}

function AddDeviceFlow() {
  const { t } = useTranslation();
  const controller = useAddDeviceController();

  return (
    <>
      <CurrentStep controller={controller} />
      <ConfirmDialog
        {...t('addDevice.connection.cancelDialog', { returnObjects: true })}
        isDestructive
        isOpen={controller.isCancelDialogOpen}
        onConfirm={controller.confirmCancellation}
        onCancel={controller.dismissCancellation}
      />
    </>
  );
}

/** A member gets here by scanning a device's QR code with the phone's camera app. */
function OwnerOnlyNotice({ homeName }: { homeName: string }) {
  const { t } = useTranslation();

  return (
    <Screen exit="close" title={t('addDevice.title')}>
      <EmptyState
        picture={<IconHalo icon={Lock} tone="neutral" />}
        title={t('addDevice.ownerOnly.title')}
        message={t('addDevice.ownerOnly.message', { home: homeName })}
      >
        <Button variant="secondary" label={t('common.done')} onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}

export function AddDeviceScreen() {
  const { role, name } = useCurrentHome();
  return role === 'owner' ? <AddDeviceFlow /> : <OwnerOnlyNotice homeName={name} />;
}
