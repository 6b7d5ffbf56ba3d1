import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, pressedStyle, radii, sizes, spacing, tones, type Tone } from './tokens';

/** `inverse` and `outline` are for a status panel or a gradient. */
type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'inverse' | 'outline';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof minHeights;
  /** The tone of the surface under an `inverse` button, which colours its label. */
  tone?: Tone;
  icon?: IconComponent;
  disabled?: boolean;
  isBusy?: boolean;
}

interface Palette {
  fill: string;
  border: string;
  label: string;
}

const minHeights = { compact: sizes.touchTarget, regular: sizes.button, large: sizes.listRow };

// Keeps the label of a large button on one line.
const MAX_LARGE_LABEL_FONT_SCALE = 1.5;

const { transparent } = colors;

function getPalette(variant: ButtonVariant, tone: Tone): Palette {
  return {
    primary: { fill: tones.info.accent, border: transparent, label: colors.background },
    secondary: { fill: colors.selected, border: colors.controlBorder, label: colors.text },
    danger: { fill: tones.danger.panel, border: transparent, label: colors.onColor },
    plain: { fill: transparent, border: transparent, label: colors.textSecondary },
    inverse: { fill: colors.onColor, border: transparent, label: tones[tone].panel },
    outline: { fill: transparent, border: colors.onColorBorder, label: colors.onColor },
  }[variant];
}

function getDisabledPalette(variant: ButtonVariant): Palette {
  switch (variant) {
    case 'plain':
      return { fill: transparent, border: transparent, label: colors.textDisabled };
    case 'inverse':
    case 'outline':
      return { fill: transparent, border: colors.onColorFaint, label: colors.onColorBorder };
    default:
      return { fill: colors.disabled, border: transparent, label: colors.textDisabled };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  tone = 'neutral',
  icon,
  disabled = false,
  isBusy = false,
}: ButtonProps) {
  const palette = disabled ? getDisabledPalette(variant) : getPalette(variant, tone);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { minHeight: minHeights[size], backgroundColor: palette.fill, borderColor: palette.border },
        pressed && pressedStyle,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.label} />}
      {icon && !isBusy && <Icon icon={icon} size={sizes.iconSmall} color={palette.label} />}
      <Text
        variant={size === 'compact' ? 'label' : 'action'}
        color={palette.label}
        align="center"
        maxFontSizeMultiplier={size === 'large' ? MAX_LARGE_LABEL_FONT_SCALE : undefined}
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 24 },
});
