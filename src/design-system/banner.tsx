import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { LinkButton, type LinkAction } from './link-button';
import { Text } from './text';
import { colors, sizes, spacing, tones, typography, type Tone } from './tokens';
import { useFontScale } from './use-font-scale';
import { useStackedLayout } from './use-stacked-layout';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: LinkAction;
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const isStacked = useStackedLayout();
  const lineHeight = typography.label.lineHeight * useFontScale();
  const { accent, tint } = tones[tone];
  const button = action && <LinkButton {...action} color={colors.text} />;

  return (
    <View style={[styles.banner, { backgroundColor: tint, borderLeftColor: accent }]}>
      <View style={styles.content}>
        <View style={[styles.icon, { height: lineHeight }]}>
          <Icon icon={icon} size={sizes.iconSmall} color={accent} />
        </View>
        <View style={styles.body}>
          <View accessible aria-live="polite" style={styles.text}>
            <Text variant="label" color={accent}>
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="caption" color={colors.text}>
                {message}
              </Text>
            )}
          </View>
          {isStacked && button}
        </View>
      </View>
      {!isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderLeftWidth: sizes.accentRule,
  },
  content: { flex: 1, flexDirection: 'row', gap: 10 },
  icon: { justifyContent: 'center' },
  body: { flex: 1, gap: 2 },
  text: { gap: 2 },
});
