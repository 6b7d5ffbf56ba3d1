import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore } from './session-store';

const preferencesSchema = z.object({
  selectedHomeId: z.string().optional().catch(undefined),
  /** Unset until the user chooses; the phone's region applies meanwhile. */
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).optional().catch(undefined),
});

type Preferences = z.infer<typeof preferencesSchema>;

export type TemperatureUnit = NonNullable<Preferences['temperatureUnit']>;

export const usePreferencesStore = create<Preferences>()(
  persist(() => ({}), {
    name: 'larum-preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => preferencesSchema.safeParse(stored).data ?? {},
    skipHydration: true,
  }),
);

export function selectHome(homeId: string): void {
  usePreferencesStore.setState({ selectedHomeId: homeId });
  useSessionStore.setState({ isChoosingHome: false });
}
