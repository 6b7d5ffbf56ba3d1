import { io, type Socket } from 'socket.io-client';

import type { Realtime } from '@/application/services/realtime';
import type { Acknowledgement } from '@/models';

const MAX_RECONNECT_DELAY_MS = 15_000;

export function createSocketRealtime(serverUrl: string): Realtime {
  let currentSocket: Socket | undefined;

  return {
    openConnection(token, listener) {
      const socket = io(serverUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      });
      socket.on('connect', listener.onConnect);
      socket.on('disconnect', listener.onDisconnect);
      socket.on('device:state', listener.onDevice);
      socket.on('reading', listener.onReading);
      socket.on('event:new', listener.onEvent);
      socket.on('event:updated', listener.onEvent);
      socket.on('event:ended', listener.onEvent);
      socket.on('home:changed', listener.onHomeChange);
      currentSocket = socket;

      return () => {
        socket.removeAllListeners();
        socket.disconnect();
      };
    },

    async sendRequest(name: string, payload: object, timeoutMs) {
      // socket.io-client would buffer the emit and send it after the next reconnect.
      if (!currentSocket?.connected) throw new Error(`cannot emit ${name}: socket is disconnected`);
      return (await currentSocket.timeout(timeoutMs).emitWithAck(name, payload)) as Acknowledgement;
    },
  };
}
