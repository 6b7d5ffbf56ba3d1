import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, pressedStyle, sizes, spacing, Text } from '@/design-system';

export function HomeSwitcher({ name }: { name: string }) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('dashboard.switchHome', { name })}
      onPress={() => router.push('/homes')}
      style={({ pressed }) => [styles.switcher, pressed && pressedStyle]}
    >
      <Text variant="heading" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon icon={ChevronDown} size={sizes.iconSmall} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
