import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { colors, spacing, Text } from '@/design-system';

const BANNER_DURATION_MS = 6_000;

interface BannerContent {
  title: string;
  body: string;
  onPress?: () => void;
}

const useBannerStore = create<{ banner?: BannerContent }>(() => ({}));

export function showSystemBanner(banner: BannerContent): void {
  useBannerStore.setState({ banner });
}

export function hideSystemBanner(): void {
  useBannerStore.setState({ banner: undefined });
}

/** Stands in for the phone's notification banner. */
export function SystemBanner() {
  const { banner } = useBannerStore();

  useEffect(() => {
    const timer = setTimeout(hideSystemBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;

  return (
    <Pressable
      role="button"
      testID="system-banner"
      onPress={() => {
        hideSystemBanner();
        banner.onPress?.();
      }}
      style={styles.banner}
    >
      <Text variant="label" color={colors.background}>
        {banner.title}
      </Text>
      <Text variant="caption" color={colors.raised} numberOfLines={4}>
        {banner.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    width: '94%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: spacing.lg,
    backgroundColor: colors.text,
  },
});
