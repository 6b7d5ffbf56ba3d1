import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, sizes, spacing } from './tokens';

interface NoteProps {
  icon: IconComponent;
  text: string;
  color?: string;
}

/** A short explanation with an icon, such as the reason that a control is disabled. */
export function Note({ icon, text, color = colors.textCaption }: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={sizes.iconSmall} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
