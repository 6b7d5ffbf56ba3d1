import { Pressable, StyleSheet } from 'react-native';

import { Text } from './text';
import { pressedStyle, sizes, spacing, tones } from './tokens';

export interface LinkAction {
  label: string;
  onPress: () => void;
}

/** A text-only action beside a heading, under a field or in a banner. */
export function LinkButton({ label, onPress, color }: LinkAction & { color?: string }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <Text variant="label" color={color ?? tones.info.accent}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
