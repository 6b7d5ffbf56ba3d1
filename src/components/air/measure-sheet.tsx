import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useAirScalesQuery } from '@/application/queries/air-queries';
import { formatMeasure } from '@/content/format-measure';
import {
  colors,
  List,
  ListRow,
  Section,
  Sheet,
  spacing,
  StatusLabel,
  Text,
  tones,
} from '@/design-system';
import { airBandValues, type AirBand } from '@/models';

import { bandTones } from './band-tones';
import { MeasureReadout } from './measure-readout';
import {
  isClimateMeasure,
  type BandedMeasure,
  type ClimateMeasure,
  type MeasureView,
} from './measure-view-model';

function BandGuide({ measure, currentBand }: { measure: BandedMeasure; currentBand?: AirBand }) {
  const { t } = useTranslation();
  const unit = useTemperatureUnit();
  const limits = useAirScalesQuery().data?.[measure];

  return (
    <Section level="group" title={t('measures.sheet.levels')}>
      <List isInset={false}>
        {airBandValues.map((band) => (
          <View
            key={band}
            accessible
            style={[styles.band, band === currentBand && styles.currentBand]}
          >
            <View style={styles.bandHeader}>
              <StatusLabel
                label={t(`measures.bands.${band}`)}
                color={tones[bandTones[band]].accent}
              />
              {limits && (
                <Text variant="caption">
                  {t(band === 'poor' ? 'measures.sheet.above' : 'measures.sheet.upTo', {
                    limit: formatMeasure(
                      measure,
                      band === 'good' ? limits.lower : limits.upper,
                      unit,
                    ),
                  })}
                </Text>
              )}
            </View>
            <Text>{t(`measures.bandAdvice.${measure}.${band}`)}</Text>
          </View>
        ))}
      </List>
    </Section>
  );
}

function ClimateTips({ measure }: { measure: ClimateMeasure }) {
  const { t } = useTranslation();
  const { low, high } = t(`measures.tips.${measure}`, { returnObjects: true });

  return (
    <Section level="group" title={t('measures.sheet.advice')}>
      <List>
        <ListRow icon={ArrowUp} {...high} />
        <ListRow icon={ArrowDown} {...low} />
      </List>
    </Section>
  );
}

interface MeasureSheetProps {
  view: MeasureView;
  isOpen: boolean;
  onClose: () => void;
}

/** What a measure means in plain words, and what to do about it. */
export function MeasureSheet({ view, isOpen, onClose }: MeasureSheetProps) {
  const { t } = useTranslation();
  const { measure, name, band } = view;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name} closeLabel={t('common.close')}>
      <MeasureReadout title={t('measures.sheet.latest')} view={view} />
      <Text>{t(`measures.explanations.${measure}`)}</Text>
      {isClimateMeasure(measure) ? (
        <ClimateTips measure={measure} />
      ) : (
        <BandGuide measure={measure} currentBand={band} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  band: { gap: spacing.xs, padding: spacing.md },
  currentBand: { backgroundColor: colors.selected },
  bandHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
