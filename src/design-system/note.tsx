import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, sizes, spacing, typography } from './tokens';
import { useFontScale } from './use-font-scale';

interface NoteProps {
  icon: IconComponent;
  text: string;
  color?: string;
}

/** A short explanation with an icon, such as the reason that a control is disabled. */
export function Note({ icon, text, color = colors.textCaption }: NoteProps) {
  const lineHeight = typography.caption.lineHeight * useFontScale();

  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} size={sizes.iconSmall} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
