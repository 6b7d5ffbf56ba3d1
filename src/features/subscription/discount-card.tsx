import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/application/interaction/use-feedback';
import { useServices } from '@/application/services';
import { Button, Card, colors, radii, spacing, Text } from '@/design-system';

export function DiscountCard({ code, percent }: { code: string; percent: number }) {
  const { t } = useTranslation();
  const { sharing, phone, appInfo } = useServices();
  const { showToast, showError } = useFeedback();
  const { shopUrl } = appInfo;

  function copyCode() {
    sharing
      .copyText(code)
      .then(() => showToast('success', t('subscription.discount.copied')), showError);
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="label">
          {t('subscription.discount.title', { percent })}
        </Text>
        <Text variant="caption">{t('subscription.discount.hint')}</Text>
      </View>
      <View style={styles.code}>
        <Text selectable variant="heading" align="center" style={styles.codeText}>
          {code}
        </Text>
      </View>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            variant="secondary"
            size="compact"
            icon={Copy}
            label={t('subscription.discount.copy')}
            onPress={copyCode}
          />
        </View>
        {shopUrl !== undefined && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              size="compact"
              icon={ExternalLink}
              label={t('subscription.discount.openShop')}
              onPress={() => void phone.openUrl(shopUrl).catch(showError)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  code: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  codeText: { letterSpacing: 1.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
