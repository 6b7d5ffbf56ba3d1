import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from './tokens';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that a live number does not shift the layout. */
  isTabular?: boolean;
}

const defaultColors: Record<TextVariant, string> = {
  display: colors.text,
  title: colors.text,
  heading: colors.text,
  action: colors.text,
  label: colors.text,
  body: colors.textSecondary,
  caption: colors.textCaption,
  captionStrong: colors.textSecondary,
};

// Large variants scale less, so that one long word still fits the width of a small phone.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
};

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  maxFontSizeMultiplier = maxFontScales[variant] ?? MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: color ?? defaultColors[variant], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
