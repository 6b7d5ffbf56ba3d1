import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { Card, spacing, Text, tones, useStackedLayout } from '@/design-system';
import type { ThermalComfort } from '@/models';

import { getComfortView } from './analysis-view-model';
import { ComfortPlot } from './comfort-plot';

interface ComfortCardProps {
  comfort?: ThermalComfort;
  canSayGood: boolean;
}

export function ComfortCard({ comfort, canSayGood }: ComfortCardProps) {
  const { t } = useTranslation();
  const isStacked = useStackedLayout();
  const { tone, title, detail, advice } = getComfortView(comfort, canSayGood, useTemperatureUnit());

  return (
    <Card style={styles.card}>
      <View style={[styles.summary, !isStacked && styles.inlineSummary]}>
        <View accessible style={[styles.text, isStacked ? styles.stackedText : styles.inlineText]}>
          <Text variant="label">{t('air.comfort.title')}</Text>
          <Text variant="heading" color={tones[tone].accent}>
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
        <ComfortPlot comfort={comfort} isMuted={tone === 'neutral'} />
      </View>
      {advice !== undefined && <Text variant="caption">{advice}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.sm },
  inlineSummary: { flexDirection: 'row' },
  text: { gap: 2 },
  inlineText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
