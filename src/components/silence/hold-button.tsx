import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  colors,
  durations,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  tones,
  type IconComponent,
} from '@/design-system';

export const HOLD_DURATION_MS = 1_200;

/** The counterparts of the `Button` variants of the same names. */
const appearances = {
  secondary: {
    frame: { backgroundColor: colors.selected, borderColor: colors.controlBorder },
    labelColor: colors.text,
    progressColor: colors.onColorFaint,
  },
  outline: {
    frame: { borderColor: colors.onColorBorder },
    labelColor: colors.onColor,
    progressColor: colors.onColorFaint,
  },
  inverse: {
    frame: { backgroundColor: colors.onColor, borderColor: colors.onColor },
    labelColor: tones.info.panel,
    progressColor: tones.info.accent,
  },
};

export type HoldButtonVariant = keyof typeof appearances;

interface HoldButtonProps {
  variant: HoldButtonVariant;
  icon: IconComponent;
  label: string;
  /** Replaces `label` for screen readers, which activate the button with `onPress`. */
  actionLabel: string;
  onHold: () => void;
  /** Called on release, also after `onHold` if the button is still mounted. */
  onPress: () => void;
}

/** A button that fills from left to right while it is held. */
export function HoldButton({
  variant,
  icon,
  label,
  actionLabel,
  onHold,
  onPress,
}: HoldButtonProps) {
  const { frame, labelColor, progressColor } = appearances[variant];
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  const [isHeld, setIsHeld] = useState(false);
  const completeHold = useEffectEvent(onHold);

  // `onLongPress` is not used, because a finger that moves 10 points cancels it.
  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHeld]);

  function changeHold(isPressed: boolean) {
    setIsHeld(isPressed);
    progress.set(
      withTiming(isPressed ? 1 : 0, {
        duration: isPressed ? HOLD_DURATION_MS : durations.fast,
        easing: Easing.linear,
        // The fill shows how much longer to hold, so it also runs under Reduce Motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={actionLabel}
      onPressIn={() => changeHold(true)}
      onPressOut={() => changeHold(false)}
      onPress={() => onPress()}
      style={[styles.button, frame]}
    >
      <Animated.View style={[styles.progress, { backgroundColor: progressColor }, progressStyle]} />
      <Icon icon={icon} size={sizes.iconSmall} color={labelColor} />
      <Text variant="action" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  progress: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  label: { flexShrink: 1, userSelect: 'none' },
});
