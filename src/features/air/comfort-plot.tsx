import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useAirScalesQuery } from '@/application/queries/air-queries';
import { PlotLabel } from '@/components/air/plot-label';
import { colors, radii, tones } from '@/design-system';
import type { Range, ThermalComfort } from '@/models';

const WIDTH = 152;
const HEIGHT = 104;
const zone = { left: 48, right: 98, top: 33, bottom: 71 };
// How far the marker can leave the zone before it would cover an axis label.
const MAX_OVERSHOOT = 10;

/** Maps `limits` to the edges of the zone, and compresses the values beyond them. */
function getCoordinate(
  value: number,
  { min, max }: Range,
  minEdge: number,
  maxEdge: number,
): number {
  const margin = (max - min) / 2;
  const overshoot = Math.sign(maxEdge - minEdge) * MAX_OVERSHOOT;
  const scale = scaleLinear(
    [min - margin, min, max, max + margin],
    [minEdge - overshoot, minEdge, maxEdge, maxEdge + overshoot],
  );
  return scale.clamp(true)(value);
}

/** Temperature across and humidity up, with the comfortable zone and the room's position. */
export function ComfortPlot({ comfort, isMuted }: { comfort?: ThermalComfort; isMuted: boolean }) {
  const { t } = useTranslation();
  const { data: scales } = useAirScalesQuery();
  const { accent, tint } = tones[isMuted ? 'neutral' : 'good'];

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={radii.control} fill={colors.raised} />
        <Rect
          x={zone.left}
          y={zone.top}
          width={zone.right - zone.left}
          height={zone.bottom - zone.top}
          rx={radii.control}
          fill={tint}
          stroke={accent}
        />
        <PlotLabel x={6} y={56} text={t('air.comfort.axes.cold')} />
        <PlotLabel x={WIDTH - 5} y={56} anchor="end" text={t('air.comfort.axes.warm')} />
        <PlotLabel x={73} y={15} anchor="middle" text={t('air.comfort.axes.humid')} />
        <PlotLabel x={73} y={HEIGHT - 6} anchor="middle" text={t('air.comfort.axes.dry')} />
        {comfort && scales && (
          <Circle
            cx={getCoordinate(comfort.tempC, scales.comfortTempC, zone.left, zone.right)}
            cy={getCoordinate(
              comfort.humidityPct,
              scales.comfortHumidityPct,
              zone.bottom,
              zone.top,
            )}
            r={5}
            fill={comfort.comfortable ? colors.text : tones.warning.accent}
          />
        )}
      </Svg>
    </View>
  );
}
