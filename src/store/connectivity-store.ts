import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** `unknown` until the first request after a start, or after a return to the foreground, ends. */
  serverStatus: 'unknown' | 'reachable' | 'unreachable';
  /** The socket is connected and has joined the room of every home. */
  isLive: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  serverStatus: 'unknown',
  isLive: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.hasNetwork || state.serverStatus === 'unreachable');
}
