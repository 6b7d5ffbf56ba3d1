import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bandTones } from '@/components/air/band-tones';
import { colors, radii, sizes, spacing, Text, tones } from '@/design-system';
import type { ReportDay } from '@/models';

const FULL_BAR_HEIGHT = 88;
const THUMBNAIL_BAR_HEIGHT = 28;
// A day at 0% still shows its colour.
const MIN_BAR_HEIGHT = 3;
// Seven labels share the width of the screen.
const MAX_LABEL_FONT_SCALE = 1.1;

function Bar({ day, fullHeight }: { day: ReportDay; fullHeight: number }) {
  const { comfortPct = 0, band } = day;
  const height = Math.max(MIN_BAR_HEIGHT, (fullHeight * comfortPct) / 100);
  const backgroundColor = band ? tones[bandTones[band]].accent : colors.barBorder;

  return <View style={[styles.bar, { height, backgroundColor }]} />;
}

/** The percentage of comfortable hours on each day of a week. */
export function ComfortBars({ days }: { days: ReportDay[] }) {
  const { t } = useTranslation();

  return (
    <View style={styles.chart}>
      {days.map((day) => {
        const date = parseISO(day.date);
        const value = day.comfortPct === undefined ? undefined : `${day.comfortPct}%`;
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={t('reports.comfort.day', {
              day: format(date, 'EEEE'),
              value: value ?? t('reports.noData'),
            })}
            style={styles.column}
          >
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {value ?? '–'}
            </Text>
            <Bar day={day} fullHeight={FULL_BAR_HEIGHT} />
            <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {format(date, 'EEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** The same bars at the size of a list row's icon. */
export function ComfortThumbnail({ days }: { days: ReportDay[] }) {
  return (
    <View aria-hidden style={[styles.chart, styles.thumbnail]}>
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          <Bar day={day} fullHeight={THUMBNAIL_BAR_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  thumbnail: { width: sizes.iconDisc, height: THUMBNAIL_BAR_HEIGHT, gap: 2 },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radii.control },
});
