import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { closeScreen } from '@/application/interaction/navigation';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useScreenExit } from '@/application/interaction/use-screen-exit';
import { applyDevice } from '@/application/realtime/cache-updates';
import { useDeviceNameForm } from '@/components/forms/device-name-fields';
import type { DeviceIdentity } from '@/models';

import { parseIdentity } from './pairing-code';
import { useSerialForm } from './serial-form';
import type { Flow, Step } from './step-screen';
import { useDeviceConnection } from './use-device-connection';
import { usePairing } from './use-pairing';
import { useWifiForm } from './wifi-form';

const steps = ['identity', 'wifi', 'name', 'connection'] as const;

/** Owns the forms of all steps, so that typed text survives moving between them. */
export function useAddDeviceController() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const { registerDevice, cancelPairing } = usePairing(useCurrentHome().id);
  const { attempt, connectedDevice, connectDevice, abortConnection } = useDeviceConnection();

  // The phone's own camera app opens the QR code as a link.
  const linkedIdentity = parseIdentity(useLocalSearchParams());
  const serialForm = useSerialForm(linkedIdentity);
  const wifiForm = useWifiForm();
  const nameForm = useDeviceNameForm({ room: '', name: '' });

  const [isTypingSerial, setIsTypingSerial] = useState(linkedIdentity !== undefined);
  const [identity, setIdentity] = useState<DeviceIdentity>();
  const [formStep, setFormStep] = useState<Step>('identity');
  const [cancellation, setCancellation] = useState<'requested' | 'confirmed'>();
  const currentStep = attempt ? 'connection' : formStep;
  const isFinished = connectedDevice !== undefined || cancellation === 'confirmed';

  function openStep(step: Step) {
    abortConnection();
    // From the first step the user can leave, or choose another device.
    if (step === 'identity') cancelPairing();
    setFormStep(step);
  }

  function openPreviousStep() {
    const previousStep = steps[steps.indexOf(currentStep) - 1];
    if (attempt && !attempt.failure) setCancellation('requested');
    else if (previousStep) openStep(previousStep);
    else closeScreen();
  }

  function acceptIdentity(newIdentity: DeviceIdentity) {
    const previousDefault = identity ? t(`addDevice.name.defaults.${identity.model}`) : '';
    if (nameForm.getValues('name') === previousDefault) {
      nameForm.setValue('name', t(`addDevice.name.defaults.${newIdentity.model}`));
    }
    setIdentity(newIdentity);
    setFormStep('wifi');
  }

  function confirmCancellation() {
    abortConnection();
    cancelPairing();
    setCancellation('confirmed');
  }

  const submitName = nameForm.handleSubmit(
    (names) =>
      identity &&
      connectDevice(() => registerDevice({ ...identity, ...names }), wifiForm.getValues()),
  );

  // Android's back button and the iOS back gesture go to the previous step.
  usePreventRemove(currentStep !== 'identity' && !isFinished, openPreviousStep);

  useScreenExit(isFinished, () => {
    closeScreen();
    if (!connectedDevice) return;
    applyDevice(queryClient, connectedDevice);
    router.push(`/devices/${connectedDevice.id}`);
    showToast('success', t('addDevice.connection.added', { name: connectedDevice.name }));
  });

  const flow: Flow = { title: t('addDevice.title'), steps, currentStep, onBack: openPreviousStep };

  return {
    flow,
    identity,
    attempt,
    serialForm,
    wifiForm,
    nameForm,
    isTypingSerial,
    setIsTypingSerial,
    acceptIdentity,
    openStep,
    startConnection: () => void submitName(),
    isCancelDialogOpen: cancellation === 'requested',
    requestCancellation: () => setCancellation('requested'),
    dismissCancellation: () => setCancellation(undefined),
    confirmCancellation,
  };
}

export type AddDeviceController = ReturnType<typeof useAddDeviceController>;
