import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPlusBenefits } from '@/components/air/plus-benefits';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { formatDate } from '@/content/format-time';
import {
  Badge,
  Banner,
  IconDisc,
  List,
  ListRow,
  Note,
  Section,
  spacing,
  Text,
} from '@/design-system';
import type { Subscription } from '@/models';

import { DiscountCard } from './discount-card';
import { PlanCard } from './plan-card';
import { useStoreStatusQuery } from './store-queries';

function PlusHeader({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <DeviceIllustration model="coIaq" size={104} tone="info" />
      <Text role="heading" variant="display">
        {t('subscription.title')}
      </Text>
      <View style={styles.subtitle}>{children}</View>
    </View>
  );
}

function BenefitList({ discountPct }: { discountPct: number }) {
  return (
    <List>
      {listPlusBenefits(discountPct).map(({ name, icon, tone, ...text }) => (
        <ListRow key={name} {...text} leading={<IconDisc icon={icon} tone={tone} />} />
      ))}
    </List>
  );
}

interface PlanOfferProps {
  subscription: Subscription;
  isPurchasePending: boolean;
}

export function PlanOffer({ subscription, isPurchasePending }: PlanOfferProps) {
  const { t } = useTranslation();
  const { expiresAt, discountPct } = subscription;

  return (
    <>
      <PlusHeader>
        <Text align="center">{t('subscription.tagline')}</Text>
      </PlusHeader>
      {isPurchasePending && (
        <Banner
          tone="info"
          icon={Hourglass}
          title={t('subscription.pending.title')}
          message={t('subscription.pending.message')}
        />
      )}
      {!isPurchasePending && expiresAt !== undefined && (
        <Banner
          tone="warning"
          icon={CalendarX}
          title={t('subscription.expired.title', { date: formatDate(expiresAt) })}
          message={t('subscription.expired.message')}
        />
      )}
      <BenefitList discountPct={discountPct} />
      {!isPurchasePending && <PlanCard />}
      <Text variant="caption" align="center">
        {t('subscription.alertsAreFree')}
      </Text>
    </>
  );
}

export function ActivePlan({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const willRenew = useStoreStatusQuery().data?.willRenew;
  const { expiresAt, discountCode, discountPct } = subscription;

  return (
    <>
      <PlusHeader>
        <Badge tone="good" label={t('subscription.active.badge')} />
        {expiresAt !== undefined && (
          <Text align="center">
            {t(willRenew ? 'subscription.active.renews' : 'subscription.active.until', {
              date: formatDate(expiresAt),
            })}
          </Text>
        )}
      </PlusHeader>
      {discountCode !== undefined && <DiscountCard code={discountCode} percent={discountPct} />}
      <Section level="group" title={t('subscription.active.included')}>
        <BenefitList discountPct={discountPct} />
      </Section>
      <Note icon={Info} text={t('subscription.active.manage')} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
