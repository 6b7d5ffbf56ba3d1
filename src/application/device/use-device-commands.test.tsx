import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useConnectivityStore } from '@/store/connectivity-store';
import { InMemoryApi } from '@dev/in-memory-api';
import { buildRecords } from '@dev/in-memory-api/records';
import { createTestServices } from '@dev/testing/test-services';

import { AppProviders } from '../app-providers';
import type { Services } from '../services';
import { COMMAND_TIMEOUT_MS, useDeviceCommands } from './use-device-commands';

jest.useFakeTimers();

async function renderCommandsWithoutSocket() {
  useConnectivityStore.setState({ isLive: false });
  const api = new InMemoryApi(buildRecords({}));
  const services = createTestServices(api, undefined) as Services;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const { result } = renderHook(useDeviceCommands, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { api, commands: result.current };
}

function confirmCommands(api: InMemoryApi) {
  for (const command of api.records.commands) command.result = { ok: true };
}

it('polls for the answer of the device', async () => {
  const { api, commands } = await renderCommandsWithoutSocket();

  const result = commands.silenceAlarm('event');
  confirmCommands(api);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual({ ok: true });
});

it('keeps polling after a failed poll', async () => {
  const { api, commands } = await renderCommandsWithoutSocket();
  api.failRoute('GET /v1/commands/{commandId}', 'unreachable');
  const result = commands.silenceAlarm('event');
  await jest.advanceTimersByTimeAsync(2_000);

  api.restoreRoutes();
  confirmCommands(api);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual({ ok: true });
});

it('reports a command without an answer as not confirmed', async () => {
  const { commands } = await renderCommandsWithoutSocket();

  const result = commands.testDevice('device');
  await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, reason: 'notConfirmed' });
});

it('reports the reason of a refusal', async () => {
  const { api, commands } = await renderCommandsWithoutSocket();
  api.failRoute('POST /v1/devices/{deviceId}/test', 'away');

  expect(await commands.testDevice('device')).toEqual({ ok: false, reason: 'away' });
});

it('never sends a command later that could not reach the server', async () => {
  const { api, commands } = await renderCommandsWithoutSocket();
  api.failAllRoutes('unreachable');
  void commands.silenceAlarm('event');

  api.restoreRoutes();
  await jest.advanceTimersByTimeAsync(2 * COMMAND_TIMEOUT_MS);

  expect(api.records.commands).toEqual([]);
});
