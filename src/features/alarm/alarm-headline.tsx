import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, type IconComponent } from '@/design-system';

import { PulsingRings } from './pulsing-rings';

const MAX_SHORT_TITLE_LENGTH = 17;

const titleVariants = {
  spacious: { short: 'display', long: 'title' },
  compact: { short: 'title', long: 'heading' },
} as const;

interface AlarmHeadlineProps {
  icon: IconComponent;
  title: string;
  location?: string;
  source?: string;
  isPulsing?: boolean;
  /** Puts small rings beside the text, so that a short screen still shows the steps. */
  isCompact: boolean;
}

export function AlarmHeadline({
  icon,
  title,
  location,
  source,
  isPulsing = false,
  isCompact,
}: AlarmHeadlineProps) {
  const align = isCompact ? 'left' : 'center';
  const titleLength = title.length > MAX_SHORT_TITLE_LENGTH ? 'long' : 'short';
  const titleVariant = titleVariants[isCompact ? 'compact' : 'spacious'][titleLength];

  return (
    <View style={isCompact ? styles.row : styles.column}>
      <PulsingRings icon={icon} size={isCompact ? 60 : 136} isPulsing={isPulsing} />
      <View style={isCompact ? styles.rowText : styles.columnText}>
        <Text role="heading" variant={titleVariant} align={align}>
          {title}
        </Text>
        {location ? (
          <Text variant={isCompact ? 'action' : 'heading'} align={align}>
            {location}
          </Text>
        ) : null}
        {source ? (
          <Text variant={isCompact ? 'caption' : 'body'} color={colors.text} align={align}>
            {source}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  columnText: { alignSelf: 'stretch', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
});
