import { io, type Socket } from 'socket.io-client';

import { urls } from '@dev/scripts/addresses';

import { expect, test as base } from './fixtures';

type Connection = { socket: Socket; received: { name: string; payload: unknown }[] };

const test = base.extend<{ openSocket: (token: string) => Connection; joined: Connection }>({
  openSocket: async ({}, provide) => {
    const sockets: Socket[] = [];
    await provide((token) => {
      const socket = io(urls.server, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
      });
      const received: Connection['received'] = [];
      socket.onAny((name: string, payload: unknown) => received.push({ name, payload }));
      sockets.push(socket);
      return { socket, received };
    });
    sockets.forEach((socket) => socket.disconnect());
  },
  joined: async ({ openSocket, account, home }, provide) => {
    const connection = openSocket(account.token);
    expect(await joinHome(connection, home.id)).toEqual({ ok: true });
    await provide(connection);
  },
});

function joinHome({ socket }: Connection, homeId: string): Promise<unknown> {
  return socket.emitWithAck('home:join', { homeId });
}

function waitForSocketEvent({ socket }: Connection, name: string) {
  return new Promise<unknown>((resolve) => socket.once(name, resolve));
}

async function expectEvent(
  { received }: Connection,
  name: string,
  fields: Record<string, unknown>,
) {
  await expect
    .poll(() => received)
    .toContainEqual({ name, payload: expect.objectContaining(fields) });
}

test.describe('socket.io-client against the Go server', () => {
  test('an invalid token is refused without a retry', async ({ openSocket }) => {
    const connection = openSocket('invalid-token');

    await waitForSocketEvent(connection, 'connect_error');

    expect(connection.socket.active).toBe(false);
  });

  test('a user cannot join the home of another user', async ({
    openSocket,
    createAccount,
    home,
  }) => {
    const otherUser = await createAccount();

    const actual = await joinHome(openSocket(otherUser.token), home.id);

    expect(actual).toEqual({ ok: false, reason: 'notFound' });
  });

  test('an alarm emits the Event and the device state', async ({ joined, home }) => {
    const device = await home.pairDevice('smokeCo');

    const event = await device.raiseHazard('smoke');

    await expectEvent(joined, 'event:new', { id: event.id, type: 'smoke' });
    await expectEvent(joined, 'device:state', { id: device.id, state: 'alarming' });
  });

  test('a clear emits the end of the Event', async ({ joined, home }) => {
    const device = await home.pairDevice('leakFreeze');
    const event = await device.raiseHazard('leak');

    await device.clearHazard('leak');

    await expectEvent(joined, 'event:ended', { id: event.id, phase: 'cleared' });
  });

  test('a reading is emitted', async ({ joined, home }) => {
    const device = await home.pairDevice('coIaq');

    await device.updateSettings({ fixedMeasurements: { tvocPpb: 333 } });

    await expectEvent(joined, 'reading', { deviceId: device.id, tvocPpb: 333 });
  });

  test('silence is acknowledged after the device confirms it', async ({ joined, home }) => {
    const device = await home.pairDevice('smokeCo');
    const event = await device.raiseHazard('smoke');

    const actual: unknown = await joined.socket.emitWithAck('silence', { eventId: event.id });

    expect(actual).toEqual({ ok: true });
    expect(await device.getDetails()).toMatchObject({ state: 'silenced' });
    await expectEvent(joined, 'event:updated', { id: event.id, phase: 'silenced' });
  });

  test('a silence that the device refuses is acknowledged with the reason', async ({
    joined,
    home,
  }) => {
    const device = await home.pairDevice('smokeCo');
    await device.updateSettings({ commandResponse: 'refuse' });
    const event = await device.raiseHazard('smoke');

    const actual: unknown = await joined.socket.emitWithAck('silence', { eventId: event.id });

    expect(actual).toEqual({ ok: false, reason: 'deviceRefused' });
  });

  test('a test is acknowledged after the device passes it', async ({ joined, home }) => {
    const device = await home.pairDevice('smokeCo');
    await home.reportPresence(true);

    const actual: unknown = await joined.socket.emitWithAck('test', { deviceId: device.id });

    expect(actual).toEqual({ ok: true });
    expect(await device.getLatestEvent('test')).toMatchObject({ testResult: 'passed' });
  });

  test('a test is refused while the user is away', async ({ joined, home }) => {
    const device = await home.pairDevice('smokeCo');
    await home.reportPresence(false);

    const actual: unknown = await joined.socket.emitWithAck('test', { deviceId: device.id });

    expect(actual).toEqual({ ok: false, reason: 'away' });
  });

  test('the client reconnects and receives events after its transport closes', async ({
    joined,
    home,
  }) => {
    const device = await home.pairDevice('smokeCo');

    joined.socket.io.engine.close();
    await waitForSocketEvent(joined, 'connect');
    await joinHome(joined, home.id);
    const event = await device.raiseHazard('smoke');

    await expectEvent(joined, 'event:new', { id: event.id });
  });

  test('sign-out disconnects the socket without a retry', async ({ joined, account }) => {
    await account.sendRequest('POST', '/v1/auth/sign-out');

    await expect.poll(() => joined.socket.active).toBe(false);
  });
});
