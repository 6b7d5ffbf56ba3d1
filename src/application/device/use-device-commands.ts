import type { Acknowledgement, Command } from '@/models';
import { useConnectivityStore } from '@/store/connectivity-store';

import { useApi, type Api } from '../api/use-api';
import { useServices } from '../services';
import { ApiError } from '../services/api-transport';

export const COMMAND_TIMEOUT_MS = 30_000;
const COMMAND_POLL_INTERVAL_MS = 1_000;

const notConfirmed: Acknowledgement = { ok: false, reason: 'notConfirmed' };

interface DeviceCommands {
  silenceAlarm: (eventId: string) => Promise<Acknowledgement>;
  testDevice: (deviceId: string) => Promise<Acknowledgement>;
}

async function pollCommandResult(api: Api, command: Command): Promise<Acknowledgement> {
  const deadline = Date.now() + COMMAND_TIMEOUT_MS;
  let { result } = command;
  while (!result && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, COMMAND_POLL_INTERVAL_MS));
    const path = { commandId: command.id };
    // A failed poll says nothing about the command, so polling continues.
    const polled = await api
      .sendRequest('GET /v1/commands/{commandId}', { path })
      .catch(() => command);
    result = polled.result;
  }
  return result ?? notConfirmed;
}

function convertFailure(error: unknown): Acknowledgement {
  const isRefusal = error instanceof ApiError && error.code !== 'unreachable';
  return isRefusal ? { ok: false, reason: error.code } : notConfirmed;
}

/**
 * Sends a command over the socket, or over REST while the socket is down. Each resolves with the
 * device's answer, the server's refusal or `notConfirmed`, and never rejects.
 */
export function useDeviceCommands(): DeviceCommands {
  const { realtime } = useServices();
  const api = useApi();

  function sendCommand(
    sendBySocket: () => Promise<Acknowledgement>,
    sendByRest: () => Promise<Command>,
  ) {
    const result = useConnectivityStore.getState().isLive
      ? sendBySocket()
      : sendByRest().then((command) => pollCommandResult(api, command));
    return result.catch(convertFailure);
  }

  return {
    silenceAlarm: (eventId) =>
      sendCommand(
        () => realtime.sendRequest('silence', { eventId }, COMMAND_TIMEOUT_MS),
        () => api.sendRequest('POST /v1/events/{eventId}/silence', { path: { eventId } }),
      ),
    testDevice: (deviceId) =>
      sendCommand(
        () => realtime.sendRequest('test', { deviceId }, COMMAND_TIMEOUT_MS),
        () => api.sendRequest('POST /v1/devices/{deviceId}/test', { path: { deviceId } }),
      ),
  };
}
