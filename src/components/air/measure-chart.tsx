import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import {
  useAirScalesQuery,
  useChartQuery,
  type ChartPeriod,
} from '@/application/queries/air-queries';
import { useLatestReading } from '@/application/queries/device-queries';
import { Card, Icon, SegmentedControl, Skeleton, spacing, Text } from '@/design-system';
import type { Device, Measure, Reading } from '@/models';
import { hasCoProblem } from '@/models/device-problems';

import { buildChartGeometry, CHART_HEIGHT } from './chart-geometry';
import { ChartPlot } from './chart-plot';
import { ChartScrubber } from './chart-scrubber';
import type { ChartInput } from './chart-view-model';
import { useDeviceConfidence } from './use-device-confidence';
import { useRefetchOnReading } from './use-refetch-on-reading';
import { InlineFailure } from '../inline-failure';

const READOUT_HEIGHT = 40;

function SeriesChart({ input }: { input: ChartInput }) {
  const [width, setWidth] = useState(0);
  const geometry = buildChartGeometry(input, width);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ChartScrubber key={input.measure} input={input} geometry={geometry}>
        {width > 0 && <ChartPlot geometry={geometry} />}
      </ChartScrubber>
    </View>
  );
}

interface ChartContentProps {
  device: Device;
  period: ChartPeriod;
  measure: Measure;
}

function ChartContent({ device, period, measure }: ChartContentProps) {
  const { t } = useTranslation();
  const query = useChartQuery(device.id, period);
  const { canSayGood } = useDeviceConfidence(device);
  const { data: scales } = useAirScalesQuery();
  const unit = useTemperatureUnit();
  useRefetchOnReading(device, query.refetch);

  if (!query.data) {
    if (query.error) return <InlineFailure title={t('measures.chart.failed')} query={query} />;
    return <Skeleton height={CHART_HEIGHT + READOUT_HEIGHT} />;
  }

  const { series, ...timeAxis } = query.data;
  const points = series.find((item) => item.measure === measure)?.points ?? [];
  if (points.length > 0)
    return (
      <SeriesChart input={{ ...timeAxis, measure, points, period, unit, scales, canSayGood }} />
    );

  return (
    <Card style={styles.empty}>
      <Icon icon={ChartLine} />
      <Text variant="label" align="center">
        {t(`measures.chart.empty.${period}`)}
      </Text>
      <Text variant="caption" align="center">
        {t('measures.chart.emptyHint')}
      </Text>
    </Card>
  );
}

/** The measure that is a problem, else the one that changes most in a day. */
function getDefaultMeasure(device: Device, reading: Reading | undefined): Measure | undefined {
  const { capabilities } = device;
  if (hasCoProblem(device)) return 'coPpm';
  if (!capabilities.monitorsAir) return capabilities.measures[0];
  return reading?.worstMeasure ?? 'tvocPpb';
}

/** One chart for each measure of `device`. The `week` period needs a subscription. */
export function MeasureChart({ device, period }: { device: Device; period: ChartPeriod }) {
  const { t } = useTranslation();
  const [selectedMeasure, setSelectedMeasure] = useState<Measure>();
  const reading = useLatestReading(device);
  const measure = selectedMeasure ?? getDefaultMeasure(device, reading);
  if (!measure) return null;

  const options = device.capabilities.measures.map((value) => ({
    value,
    label: t(`measures.tabs.${value}`),
    spokenLabel: t(`measures.names.${value}`),
  }));

  return (
    <View style={styles.chart}>
      {options.length > 1 && (
        <SegmentedControl options={options} selectedValue={measure} onSelect={setSelectedMeasure} />
      )}
      <ChartContent device={device} period={period} measure={measure} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  empty: {
    minHeight: CHART_HEIGHT + READOUT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
