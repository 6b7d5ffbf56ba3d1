import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';

import { useAirScalesQuery } from '@/application/queries/air-queries';
import { colors, radii, tones, type Tone } from '@/design-system';

/** The values at the two ends of each scale. A value beyond them puts the marker on the end. */
const scaleEnds = {
  coPpm: { min: 0, max: 400 },
  tvocPpb: { min: 0, max: 2_200 },
  co2eqPpm: { min: 400, max: 5_000 },
  moldRisk: { min: 0, max: 100 },
};

interface LevelScaleProps {
  scale: keyof typeof scaleEnds;
  /** Without a value the scale is grey and has no marker. */
  value: number | undefined;
  /** Greys the bands of an old or unconfirmed value. */
  isMuted?: boolean;
}

const MARKER_SIZE = 14;

/** Three bands of equal width and a marker. Decorative: the text beside it names the band. */
export function LevelScale({ scale, value, isMuted = false }: LevelScaleProps) {
  const limits = useAirScalesQuery().data?.[scale];
  const { min, max } = scaleEnds[scale];
  const getPercent =
    limits && scaleLinear([min, limits.lower, limits.upper, max], [2, 33.3, 66.7, 98]).clamp(true);

  const hasValue = value !== undefined;
  // No CO level above 0 is safe, so its marker never sits on green.
  const lowTone = scale === 'coPpm' && value !== 0 ? 'neutral' : 'good';
  const segmentTones: Tone[] = [lowTone, 'warning', 'danger'];

  return (
    <View aria-hidden style={styles.scale}>
      {segmentTones.map((tone) => (
        <View
          key={tone}
          style={[styles.band, hasValue && !isMuted && { backgroundColor: tones[tone].accent }]}
        />
      ))}
      {getPercent && hasValue && (
        <View style={[styles.marker, { left: `${getPercent(value)}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: 18, flexDirection: 'row', alignItems: 'center', gap: 2 },
  band: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    opacity: 0.8,
    backgroundColor: colors.controlBorder,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
