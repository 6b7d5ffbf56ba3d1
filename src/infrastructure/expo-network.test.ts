import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { expoNetwork } from './expo-network';

jest.mock('expo-network');

it('reads the state again on a return to the foreground', async () => {
  const listener = jest.fn();
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  expoNetwork.subscribeToConnectivity(listener);
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

  changeAppState?.('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
