import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '@/application/services/phone';

export const expoNetwork: Network = {
  subscribeToConnectivity(listener) {
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState);

    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it blocks a background app, and sends no event afterwards.
      AppState.addEventListener('change', (status) => {
        if (status === 'active') readState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
