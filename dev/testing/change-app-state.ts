import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render-app';

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  const subscriptions = [...jest.mocked(AppState).addEventListener.mock.calls];
  act(() => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(100);
}
