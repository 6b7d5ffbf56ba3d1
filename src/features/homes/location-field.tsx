import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/application/services';
import { HomePin } from '@/components/home-pin';
import {
  Button,
  Card,
  colors,
  FieldError,
  IconDisc,
  ListRow,
  radii,
  spacing,
  Text,
  tones,
} from '@/design-system';

import type { HomeFormControl } from './home-form';
import { LocationProblemBanner } from './location-problem-banner';
import { useLocationFieldController } from './use-location-field-controller';

export interface LocationFieldProps {
  control: HomeFormControl;
  radiusM: number;
}

/** Replaces the map in a build that has none. */
function LocationSummary({ isSet, radiusM }: { isSet: boolean; radiusM: number }) {
  const { t } = useTranslation();
  const state = isSet ? 'set' : 'unset';

  return (
    <Card holdsRow>
      <ListRow
        leading={isSet ? <HomePin /> : <IconDisc icon={MapPin} tone="neutral" />}
        title={t(`homes.location.withoutMap.${state}`)}
        subtitle={t(`homes.location.withoutMap.${state}Detail`, { radiusM })}
      />
    </Card>
  );
}

export function LocationField({ control, radiusM }: LocationFieldProps) {
  const { t } = useTranslation();
  const { HomeMap } = useServices();
  const { pin, error, problem, isLocating, locatePhone, movePin } = useLocationFieldController(
    control,
    radiusM,
  );
  const hint =
    HomeMap && pin ? t('homes.location.mapHint', { radiusM }) : t('homes.location.privacy');

  return (
    <>
      <View style={styles.field}>
        {HomeMap ? (
          <View style={[styles.map, error !== undefined && styles.invalid]}>
            <HomeMap pin={pin} radiusM={radiusM} onPinChange={movePin} />
            {!pin && (
              <View style={styles.prompt}>
                <Text variant="captionStrong" align="center" color={colors.text}>
                  {t('homes.location.mapPrompt')}
                </Text>
              </View>
            )}
          </View>
        ) : (
          <LocationSummary isSet={pin !== undefined} radiusM={radiusM} />
        )}
        {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
      </View>
      {problem && <LocationProblemBanner problem={problem} />}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('homes.location.action')}
        isBusy={isLocating}
        onPress={locatePhone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  map: {
    aspectRatio: 10 / 7,
    overflow: 'hidden',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.danger.accent },
  prompt: {
    pointerEvents: 'none',
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
