import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, Icon, radii, type IconComponent } from '@/design-system';

const PULSE_DURATION_MS = 700;

interface PulsingRingsProps {
  icon: IconComponent;
  size: number;
  isPulsing: boolean;
}

export function PulsingRings({ icon, size, isPulsing }: PulsingRingsProps) {
  const contraction = useSharedValue(0);
  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.16 * contraction.get() }],
  }));
  const middleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.82 - 0.08 * contraction.get() }],
  }));

  useEffect(() => {
    // Reanimated skips the repetition under Reduce Motion.
    const timing = { duration: PULSE_DURATION_MS };
    contraction.set(isPulsing ? withRepeat(withTiming(1, timing), -1, true) : 0);
  }, [contraction, isPulsing]);

  return (
    <View aria-hidden style={[styles.rings, { width: size, height: size }]}>
      <Animated.View style={[styles.ring, outerStyle]} />
      <Animated.View style={[styles.ring, middleStyle]} />
      <View style={[styles.ring, styles.innerRing]} />
      <Icon icon={icon} size={size * 0.36} color={colors.onColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.onColor,
    opacity: 0.08,
  },
  innerRing: { opacity: 0.12, transform: [{ scale: 0.64 }] },
});
