import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';

import { colors, Icon, radii, sizes, tones } from '@/design-system';

export function HomePin() {
  return (
    <View style={styles.pin}>
      <Icon icon={House} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    padding: (sizes.iconDisc - sizes.icon) / 2,
    borderRadius: radii.round,
    backgroundColor: tones.info.accent,
  },
});
