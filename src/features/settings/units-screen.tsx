import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/application/services';
import { Screen } from '@/components/screen';
import { formatMeasure } from '@/content/format-measure';
import { ChoiceRow, List, Section } from '@/design-system';
import { usePreferencesStore, type TemperatureUnit } from '@/store/preferences-store';

const EXAMPLE_TEMP_C = 21.5;

const temperatureUnits: TemperatureUnit[] = ['celsius', 'fahrenheit'];

export function UnitsScreen() {
  const { t } = useTranslation();
  const { phone } = useServices();
  const chosenUnit = usePreferencesStore((state) => state.temperatureUnit);

  function chooseUnit(temperatureUnit: TemperatureUnit | undefined) {
    usePreferencesStore.setState({ temperatureUnit });
    phone.playHaptic('selection');
  }

  return (
    <Screen title={t('settings.units.title')}>
      <Section level="group" title={t('settings.units.temperature')}>
        <View role="radiogroup" aria-label={t('settings.units.temperature')}>
          <List isInset={false}>
            <ChoiceRow
              title={t('settings.units.automatic')}
              subtitle={t(`settings.units.${phone.getLocale().temperatureUnit}`)}
              isSelected={chosenUnit === undefined}
              onPress={() => chooseUnit(undefined)}
            />
            {temperatureUnits.map((unit) => (
              <ChoiceRow
                key={unit}
                title={t(`settings.units.${unit}`)}
                subtitle={t('settings.units.example', {
                  temperature: formatMeasure('tempC', EXAMPLE_TEMP_C, unit),
                })}
                isSelected={chosenUnit === unit}
                onPress={() => chooseUnit(unit)}
              />
            ))}
          </List>
        </View>
      </Section>
    </Screen>
  );
}
