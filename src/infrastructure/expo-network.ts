import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/application/services/phone';

export const expoNetwork: Network = {
  subscribeToConnectivity(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
