import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import {
  Button,
  Card,
  IconDisc,
  ListRow,
  radii,
  spacing,
  Text,
  tones,
  useStackedLayout,
} from '@/design-system';

import { openSubscription } from './plus-teaser';
import { ProductSheet, type AirModel } from './product-sheet';

function ProductCard({ model }: { model: AirModel }) {
  const { t } = useTranslation();
  const isStacked = useStackedLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card
        onPress={() => setIsSheetOpen(true)}
        style={[styles.card, !isStacked && styles.inlineCard]}
      >
        <View style={styles.picture}>
          <DeviceIllustration model={model} size={88} tone="info" />
        </View>
        <View style={[styles.text, !isStacked && styles.inlineText]}>
          <Text variant="action">{t(`common.models.${model}`)}</Text>
          <Text variant="caption">{t(`air.showcase.products.${model}.summary`)}</Text>
          <Text variant="captionStrong" color={tones.info.accent}>
            {t('air.showcase.details')}
          </Text>
        </View>
      </Card>
      <ProductSheet model={model} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function SubscriptionOffer() {
  const { t } = useTranslation();
  const { data: subscription } = useSubscriptionQuery();

  if (subscription?.active) {
    return (
      <Card holdsRow>
        <ListRow
          title={t('air.showcase.subscribed.title')}
          subtitle={t('air.showcase.subscribed.subtitle', { percent: subscription.discountPct })}
          leading={<IconDisc icon={Tag} tone="info" />}
          onPress={openSubscription}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t('subscription.title')}
        </Text>
        {subscription && (
          <Text variant="caption">
            {t('air.showcase.offer', { percent: subscription.discountPct })}
          </Text>
        )}
      </View>
      <Button label={t('air.showcase.subscribe')} onPress={openSubscription} />
    </Card>
  );
}

/** The Air tab of a home without an air monitor. */
export function Showcase() {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {t('air.showcase.title')}
        </Text>
        <Text>{t('air.showcase.message')}</Text>
      </View>
      <ProductCard model="coIaq" />
      <ProductCard model="smokeCoIaq" />
      <SubscriptionOffer />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inlineCard: { flexDirection: 'row' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.info.panel,
  },
  text: { gap: spacing.xs },
  inlineText: { flex: 1, justifyContent: 'center' },
});
