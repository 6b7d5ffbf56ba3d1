import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferencesStore } from './preferences-store';

async function restorePreferences(state: unknown) {
  await AsyncStorage.setItem('larum-preferences', JSON.stringify({ state, version: 0 }));
  await usePreferencesStore.persist.rehydrate();
  return usePreferencesStore.getState();
}

it('restores stored preferences', async () => {
  const expected = { selectedHomeId: 'home', temperatureUnit: 'fahrenheit' };

  expect(await restorePreferences(expected)).toEqual(expected);
});

it('drops an invalid value and keeps the others', async () => {
  const actual = await restorePreferences({ selectedHomeId: 'home', temperatureUnit: 'kelvin' });

  expect(actual).toEqual({ selectedHomeId: 'home' });
});
