import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/application/api/use-api';
import { closeScreen } from '@/application/interaction/navigation';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useScreenExit } from '@/application/interaction/use-screen-exit';
import type { Device } from '@/models';

import type { Flow } from './step-screen';
import { useDeviceConnection } from './use-device-connection';
import { usePairing } from './use-pairing';
import { useWifiForm } from './wifi-form';

/** Only a device whose pairing is unfinished is registered again, to get a new pairing token. */
export function useChangeWifiController(device: Device) {
  const { t } = useTranslation();
  const api = useApi();
  const { showToast } = useFeedback();
  const form = useWifiForm();
  const { registerDevice } = usePairing(device.homeId);
  const { attempt, connectedDevice, connectDevice, abortConnection } = useDeviceConnection();
  const [wasPairing] = useState(device.state === 'pairing');
  const purpose = wasPairing ? 'resumePairing' : 'changeWifi';
  const { id: deviceId, serial, model, name, room } = device;

  async function prepareDevice() {
    if (device.state === 'pairing') return registerDevice({ serial, model, name, room });
    return { device: await api.sendRequest('GET /v1/devices/{deviceId}', { path: { deviceId } }) };
  }

  usePreventRemove(attempt !== undefined && !connectedDevice, abortConnection);

  useScreenExit(connectedDevice !== undefined, () => {
    closeScreen();
    showToast('success', t(`addDevice.${purpose}.done`, { name }));
  });

  const flow: Flow = {
    title: t(`addDevice.${purpose}.title`),
    steps: ['wifi', 'connection'],
    currentStep: attempt ? 'connection' : 'wifi',
    onBack: attempt ? abortConnection : closeScreen,
  };

  return {
    flow,
    form,
    attempt,
    instruction: t(`addDevice.${purpose}.setupMode`),
    startConnection: () => void connectDevice(prepareDevice, form.getValues()),
    abortConnection,
  };
}
