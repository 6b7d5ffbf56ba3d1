import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { colors, radii, sizes } from './tokens';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="captionStrong" color={colors.text} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconDisc,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
});
