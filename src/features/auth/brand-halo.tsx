import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BrandMark } from '@/components/illustrations/brand-mark';
import { tones } from '@/design-system';

const MARK_FRACTION = 0.35;

const discs = [
  { radius: 50, opacity: 0.03 },
  { radius: 38, opacity: 0.07 },
  { radius: 27, opacity: 0.03 },
];

export function BrandHalo({ size = 140 }: { size?: number }) {
  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {discs.map(({ radius, opacity }) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={tones.good.accent}
            opacity={opacity}
          />
        ))}
      </Svg>
      <View>
        <BrandMark size={size * MARK_FRACTION} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
});
