import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients, type Tone } from './tokens';
import { useSvgId } from './use-svg-id';

/** Fills its parent with the vertical gradient of `tone`. */
export function GradientBackground({ tone }: { tone: Tone }) {
  const gradientId = useSvgId();
  const stops = gradients[tone];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg key={tone} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
