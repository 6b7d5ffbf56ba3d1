import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, type IconComponent } from '@/design-system';

import { PulsingRings } from './pulsing-rings';

const MAX_DISPLAY_TITLE_LENGTH = 17;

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
  const isTitleLarge = !isCompact && title.length <= MAX_DISPLAY_TITLE_LENGTH;

  return (
    <View style={isCompact ? styles.row : styles.column}>
      <PulsingRings icon={icon} size={isCompact ? 76 : 136} isPulsing={isPulsing} />
      <View style={isCompact ? styles.rowText : styles.columnText}>
        <Text role="heading" variant={isTitleLarge ? 'display' : 'title'} align={align}>
          {title}
        </Text>
        {location ? (
          <Text variant={isCompact ? 'action' : 'heading'} align={align} isTabular>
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
