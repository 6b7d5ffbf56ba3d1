import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, tones } from '@/design-system';
import { hourDampnessValues, type HourDampness } from '@/models';

/** One bar per hour, oldest first. Decorative: the text beside it gives the count and the time. */
export function DampHoursChart({ hours }: { hours: HourDampness[] }) {
  const { t } = useTranslation();
  const legendEntries = hourDampnessValues.filter((dampness) => hours.includes(dampness));

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.legend}>
        {legendEntries.map((dampness) => (
          <View key={dampness} style={styles.legendEntry}>
            <View style={[styles[dampness], styles.swatch]} />
            <Text variant="caption">{t(`air.mold.chart.${dampness}`)}</Text>
          </View>
        ))}
      </View>
      <View style={styles.bars}>
        {hours.map((dampness, index) => (
          <View key={index} style={[styles.bar, styles[dampness]]} />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption">{t('air.mold.chart.start')}</Text>
        <Text variant="caption">{t('air.mold.chart.end')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, maxHeight: spacing.sm, borderRadius: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { flex: 1, borderRadius: 1 },
  damp: { height: spacing.xl, backgroundColor: tones.warning.accent },
  dry: { height: spacing.md, backgroundColor: colors.controlBorder },
  missing: { height: 2, backgroundColor: colors.controlBorder },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
