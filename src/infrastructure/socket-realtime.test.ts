import { io } from 'socket.io-client';

import { createSocketRealtime } from './socket-realtime';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function openMockedConnection(connected: boolean) {
  const emitWithAck = jest.fn().mockResolvedValue({ ok: true });
  const socket = { connected, on: jest.fn(), timeout: jest.fn(() => ({ emitWithAck })) };
  (io as jest.Mock).mockReturnValue(socket);
  const listener = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onDevice: jest.fn(),
    onReading: jest.fn(),
    onEvent: jest.fn(),
    onHomeChange: jest.fn(),
  };
  const realtime = createSocketRealtime('http://127.0.0.1');
  realtime.openConnection('token', listener);
  return { realtime, socket, listener, emitWithAck };
}

it.each(['event:new', 'event:updated', 'event:ended'])('passes %s to the listener', (name) => {
  const { socket, listener } = openMockedConnection(true);

  expect(socket.on).toHaveBeenCalledWith(name, listener.onEvent);
});

it('resolves a command with its acknowledgement', async () => {
  const { realtime } = openMockedConnection(true);

  await expect(realtime.sendRequest('silence', { eventId: 'event' }, 30_000)).resolves.toEqual({
    ok: true,
  });
});

it('does not queue a command while disconnected', async () => {
  const { realtime, emitWithAck } = openMockedConnection(false);

  await expect(realtime.sendRequest('silence', { eventId: 'event' }, 30_000)).rejects.toThrow(
    'disconnected',
  );

  expect(emitWithAck).not.toHaveBeenCalled();
});
