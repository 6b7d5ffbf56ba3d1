import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from './tokens';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: string;
}

/** A decorative icon. The text beside it carries the meaning for screen readers. */
export function Icon({ icon: Glyph, size = sizes.icon, color = colors.textSecondary }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={sizes.iconStroke} />
    </View>
  );
}

export function IconDisc({ icon, tone }: { icon: IconComponent; tone: Tone }) {
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} size={20} color={tones[tone].accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
