import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { contentColumnStyle, sizes, spacing } from './tokens';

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
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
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
