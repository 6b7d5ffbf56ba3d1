import { GeofencingEventType } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { ApiError } from '@/application/services/api-transport';

import { defineGeofenceTask } from './geofence-task';
import { secureTokenStorage } from './secure-token-storage';

const mockSendRequest = jest.fn();

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('./axios-transport', () => ({
  createAxiosTransport: () => ({ sendRequest: mockSendRequest }),
}));
jest.mock('./secure-token-storage', () => ({ secureTokenStorage: { readToken: jest.fn() } }));
jest.useFakeTimers();

const networkError = new ApiError({ code: 'unreachable', message: 'network is down' });
const listVerdicts = () => mockSendRequest.mock.calls.map(([, { body }]) => body.atHome);

function runTask(eventType: GeofencingEventType) {
  const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
  const region = { identifier: 'home-id', latitude: 40, longitude: -74, radius: 150 };
  return executeTask?.({
    data: { eventType, region },
    error: null,
    executionInfo: { eventId: 'id', taskName },
  });
}

beforeEach(() => {
  jest.mocked(secureTokenStorage.readToken).mockResolvedValue('session-token');
  defineGeofenceTask('http://127.0.0.1');
});

it.each([
  [GeofencingEventType.Enter, true],
  [GeofencingEventType.Exit, false],
])('reports the event type %d as atHome %s, without coordinates', async (eventType, atHome) => {
  await runTask(eventType);

  expect(mockSendRequest).toHaveBeenCalledWith(
    'PUT /v1/homes/{homeId}/presence',
    { path: { homeId: 'home-id' }, body: { atHome, hasGeofence: true } },
    'session-token',
  );
});

it('reports nothing without a session', async () => {
  jest.mocked(secureTokenStorage.readToken).mockResolvedValue(undefined);

  await runTask(GeofencingEventType.Exit);

  expect(mockSendRequest).not.toHaveBeenCalled();
});

it('retries after a network failure', async () => {
  mockSendRequest.mockRejectedValueOnce(networkError);

  await Promise.all([runTask(GeofencingEventType.Exit), jest.runAllTimersAsync()]);

  expect(listVerdicts()).toEqual([false, false]);
});

it('does not retry an arrival after a later departure', async () => {
  mockSendRequest.mockRejectedValueOnce(networkError);
  const arrival = runTask(GeofencingEventType.Enter);
  await jest.advanceTimersByTimeAsync(0);

  await Promise.all([arrival, runTask(GeofencingEventType.Exit), jest.runAllTimersAsync()]);

  expect(listVerdicts()).toEqual([true, false]);
});
