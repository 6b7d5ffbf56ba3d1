import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { contentColumnStyle, sizes, spacing } from './tokens';

// The header does not scroll, so a larger title would take room from the content.
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  /** A string is shown as the screen's heading. */
  title?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
  side: { width: sizes.touchTarget },
  title: { flex: 1 },
});
