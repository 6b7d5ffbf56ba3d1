import { usePreferencesStore, type TemperatureUnit } from '@/store/preferences-store';

import { useServices } from '../services';

export function useTemperatureUnit(): TemperatureUnit {
  const { phone } = useServices();
  const chosenUnit = usePreferencesStore((state) => state.temperatureUnit);
  return chosenUnit ?? phone.getLocale().temperatureUnit;
}
