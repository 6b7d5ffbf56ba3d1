import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, spacing, tones, useSvgId } from '@/design-system';

import { CHART_HEIGHT, type ChartGeometry } from './chart-geometry';
import { PlotLabel } from './plot-label';

const seriesColor = tones.info.accent;

/** The axes, guides and series of a chart. It does not re-render while the cursor moves. */
export function ChartPlot({ geometry }: { geometry: ChartGeometry }) {
  const { t } = useTranslation();
  const gradientId = useSvgId();
  const { plot, threshold, comfortZone } = geometry;
  const guideLabelX = plot.left + spacing.sm;

  return (
    <Svg width={geometry.width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={seriesColor} stopOpacity={0.28} />
          <Stop offset={1} stopColor={seriesColor} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      {comfortZone && (
        <Rect
          x={plot.left}
          y={comfortZone.top}
          width={plot.right - plot.left}
          height={comfortZone.bottom - comfortZone.top}
          fill={tones.good.tint}
          opacity={0.5}
        />
      )}
      {geometry.valueTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
          <PlotLabel x={plot.left - spacing.xs} y={y + spacing.xs} anchor="end" text={label} />
        </Fragment>
      ))}
      {geometry.timeTicks.map(({ x, label }) => (
        <PlotLabel key={x} x={x} y={CHART_HEIGHT - spacing.sm} anchor="middle" text={label} />
      ))}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={seriesColor}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.isolatedPositions.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2.5} fill={seriesColor} />
      ))}
      {comfortZone && (
        <PlotLabel
          x={guideLabelX}
          y={comfortZone.labelY}
          color={tones.good.accent}
          text={t('measures.chart.comfortable')}
        />
      )}
      {threshold && (
        <>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={threshold.y}
            y2={threshold.y}
            stroke={tones.warning.accent}
            strokeDasharray={[4, 4]}
          />
          <PlotLabel
            x={guideLabelX}
            y={threshold.y - 6}
            color={tones.warning.accent}
            text={threshold.label}
          />
        </>
      )}
    </Svg>
  );
}
