import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, sizes, spacing, Text, tones } from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

export function OfflineBar() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.bar}>
      <Icon icon={WifiOff} size={sizes.iconSmall} color={tones.warning.accent} />
      <Text
        variant="label"
        color={tones.warning.accent}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
  label: { flexShrink: 1 },
});
