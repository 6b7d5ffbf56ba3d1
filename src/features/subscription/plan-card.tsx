import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, colors, Skeleton, spacing, Text } from '@/design-system';

import { usePlanQuery } from './store-queries';

const CARD_HEIGHT = 76;

/** The plan and its price, as the store gives them. */
export function PlanCard() {
  const { t } = useTranslation();
  const { data: plan, isLoading } = usePlanQuery();

  if (!plan) return isLoading ? <Skeleton height={CARD_HEIGHT} /> : null;

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="label">{t(`subscription.plan.${plan.period}.name`)}</Text>
        <Text variant="caption">{t('subscription.plan.terms')}</Text>
      </View>
      <Text variant="heading">{plan.price}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.selected,
  },
  text: { flex: 1, gap: 2 },
});
