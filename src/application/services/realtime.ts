import type {
  Acknowledgement,
  Device,
  DeviceEvent,
  HomeChange,
  JoinHomeRequest,
  Reading,
  SilenceRequest,
  TestRequest,
} from '@/models';

import type { Unsubscribe } from './phone';

export interface RealtimeListener {
  onConnect: () => void;
  onDisconnect: () => void;
  onDevice: (device: Device) => void;
  onReading: (reading: Reading) => void;
  /** An Event started, changed or ended. */
  onEvent: (event: DeviceEvent) => void;
  onHomeChange: (change: HomeChange) => void;
}

export interface RealtimeRequests {
  'home:join': JoinHomeRequest;
  silence: SilenceRequest;
  test: TestRequest;
}

export interface Realtime {
  /** Connects, and reconnects with backoff, until the returned function is called. */
  openConnection(token: string, listener: RealtimeListener): Unsubscribe;
  /** Rejects if the socket is disconnected or `timeoutMs` passes. Nothing is queued. */
  sendRequest<Name extends keyof RealtimeRequests>(
    name: Name,
    payload: RealtimeRequests[Name],
    timeoutMs: number,
  ): Promise<Acknowledgement>;
}
