import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/application/interaction/use-feedback';
import { useServices } from '@/application/services';
import { LinkButton, spacing } from '@/design-system';

/** The links that app stores require beside a subscription. Each needs its URL in the build. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { appInfo, phone } = useServices();
  const { showError } = useFeedback();
  const { termsUrl, privacyUrl } = appInfo;
  if (!termsUrl && !privacyUrl) return null;

  const openUrl = (url: string) => void phone.openUrl(url).catch(showError);
  return (
    <View style={styles.links}>
      {termsUrl ? (
        <LinkButton label={t('subscription.terms')} onPress={() => openUrl(termsUrl)} />
      ) : null}
      {privacyUrl ? (
        <LinkButton label={t('subscription.privacy')} onPress={() => openUrl(privacyUrl)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
