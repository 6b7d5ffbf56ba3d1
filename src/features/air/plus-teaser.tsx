import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listPlusBenefits } from '@/components/air/plus-benefits';
import { colors, Icon, List, ListRow, Section, sizes } from '@/design-system';

export function openSubscription(): void {
  router.push('/subscription');
}

/** The locked premium sections. It names them and shows no values. */
export function PlusTeaser({ discountPct }: { discountPct: number }) {
  const { t } = useTranslation();
  const lock = (
    <View accessible role="img" aria-label={t('air.teaser.locked')}>
      <Icon icon={Lock} size={sizes.iconSmall} color={colors.textCaption} />
    </View>
  );

  return (
    <Section
      title={t('air.teaser.title')}
      action={{ label: t('subscription.seePlan'), onPress: openSubscription }}
    >
      <List>
        {listPlusBenefits(discountPct).map(({ name, icon, title, subtitle }) => (
          <ListRow
            key={name}
            icon={icon}
            title={title}
            subtitle={subtitle}
            trailing={lock}
            hasChevron={false}
            onPress={openSubscription}
          />
        ))}
      </List>
    </Section>
  );
}
