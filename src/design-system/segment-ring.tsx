import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface SegmentRingProps {
  /** One arc per colour, clockwise from the top. */
  segmentColors: readonly string[];
  size?: number;
  children?: ReactNode;
}

const STROKE_FRACTION = 0.072;

export function SegmentRing({ segmentColors, size = 82, children }: SegmentRingProps) {
  const center = size / 2;
  const radius = center - (size * STROKE_FRACTION) / 2;
  const circumference = 2 * Math.PI * radius;
  const pitch = circumference / segmentColors.length;
  // With many segments the stroke narrows, so that their round caps do not overlap.
  const strokeWidth = Math.min(size * STROKE_FRACTION, pitch / 2.5);
  const gap = segmentColors.length > 1 ? strokeWidth * 1.8 : 0;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arcs}>
        {segmentColors.map((color, index) => (
          <Circle
            key={index}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[pitch - gap, circumference - pitch + gap]}
            strokeDashoffset={circumference - index * pitch - gap / 2}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
