import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { defaultHome, defaultUser } from '@dev/in-memory-api/builders';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

async function readStorage(): Promise<string> {
  // The query cache is written at most once a second.
  await advanceTime(2_000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('leaves nothing about the account in storage after sign-out', async () => {
  renderApp({ route: '/settings' });
  await screen.findByText(defaultUser.email);
  expect(await readStorage()).toContain(defaultUser.email);

  await pressButton(/^Sign out/);
  await pressButton('Sign out of this phone');

  expect(await readStorage()).not.toMatch(new RegExp(`${defaultUser.email}|${defaultHome.id}`));
});
