import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAirConfidence } from '@/application/air/use-air-confidence';
import { useNow } from '@/application/lifecycle/use-now';
import { useAirSummaryQuery } from '@/application/queries/air-queries';
import { useLatestReading } from '@/application/queries/device-queries';
import { getConfirmedTone } from '@/components/air/band-tones';
import { LevelScale } from '@/components/air/level-scale';
import { useRefetchOnReading } from '@/components/air/use-refetch-on-reading';
import { formatMeasureValue, getMeasureUnit } from '@/content/format-measure';
import { colors, pressedStyle, spacing, Text, tones } from '@/design-system';
import type { Device } from '@/models';

import { describeCoPeak, getCoLevel } from './co-level-view-model';
import { CoSheet } from './co-sheet';
import { useDeviceAlarms } from './use-device-alarms';

/** The live carbon monoxide level on its scale. Pressing it opens the explanation. */
export function CoLevel({ device, isCurrent }: { device: Device; isCurrent: boolean }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reading = useLatestReading(device);
  const summaryQuery = useAirSummaryQuery(device.id);
  useRefetchOnReading(device, summaryQuery.refetch);
  const peak = summaryQuery.data?.coPeak;
  const alarm = useDeviceAlarms(device.id).find(({ type }) => type === 'co');
  const { coPpm, meaning, tone } = getCoLevel({ device, reading, alarm, isCurrent }, useNow());
  const scaleTone = getConfirmedTone(tone, useAirConfidence(device.homeId).canSayGood);
  const hasValue = coPpm !== undefined;

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('measures.sheet.levels')}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <View style={styles.value}>
          <Text
            variant="display"
            isTabular
            color={tone === 'good' ? colors.text : tones[tone].accent}
          >
            {hasValue ? formatMeasureValue('coPpm', coPpm, 'celsius') : '–'}
          </Text>
          <Text>{getMeasureUnit('coPpm', 'celsius')}</Text>
        </View>
        <Text color={colors.text}>{meaning}</Text>
        <LevelScale scale="coPpm" value={coPpm} isMuted={scaleTone === 'neutral'} />
        {peak && hasValue && <Text variant="caption">{describeCoPeak(peak, coPpm)}</Text>}
      </Pressable>
      <CoSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
