import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthButtons } from '@/components/account/auth-buttons';
import { eventAppearances } from '@/components/events/event-appearance';
import { GradientBackground, IconDisc, ScreenBody, spacing, Text } from '@/design-system';

import { BrandHalo } from './brand-halo';

const MIN_HALO_SIZE = 140;
const MAX_HALO_SIZE = 272;
// The height of everything else on the screen at the default text size.
const CONTENT_HEIGHT = 400;

const topics = [
  { name: 'smoke', ...eventAppearances.smoke },
  { name: 'co', ...eventAppearances.coElevated },
  { name: 'air', ...eventAppearances.iaqPoor, tone: 'good' },
  { name: 'leaks', ...eventAppearances.leak },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - top - bottom - CONTENT_HEIGHT * fontScale;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <GradientBackground tone="good" />
      <ScreenBody>
        <View style={styles.hero}>
          <BrandHalo size={Math.min(MAX_HALO_SIZE, Math.max(MIN_HALO_SIZE, freeHeight))} />
          <Text role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text align="center" maxFontSizeMultiplier={1.5} style={styles.tagline}>
            {t('auth.welcome.tagline')}
          </Text>
          <View style={styles.topics}>
            {topics.map(({ name, icon, tone }) => (
              <View key={name} style={styles.topic}>
                <IconDisc icon={icon} tone={tone} />
                <Text variant="caption">{t(`auth.welcome.topics.${name}`)}</Text>
              </View>
            ))}
          </View>
        </View>
        <AuthButtons />
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  name: { marginTop: spacing.lg, fontSize: 46, lineHeight: 56, letterSpacing: -1.4 },
  tagline: { maxWidth: 300, marginTop: spacing.xs, fontSize: 18, lineHeight: 27 },
  topics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xl,
    marginTop: spacing.xl,
  },
  topic: { alignItems: 'center', gap: 6 },
});
