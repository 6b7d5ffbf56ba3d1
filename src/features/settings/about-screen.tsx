import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bug from 'lucide-react-native/icons/bug';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/application/interaction/use-feedback';
import { useServices } from '@/application/services';
import { BrandMark } from '@/components/illustrations/brand-mark';
import { Screen } from '@/components/screen';
import { Banner, List, ListRow, Section, spacing, Text, type IconComponent } from '@/design-system';

const dataCategories = [
  { name: 'account', icon: UserRound },
  { name: 'homes', icon: House },
  { name: 'readings', icon: Activity },
  { name: 'presence', icon: MapPin },
  { name: 'messages', icon: MessageSquare },
  { name: 'serials', icon: CalendarClock },
  { name: 'crashes', icon: Bug },
  { name: 'wifi', icon: Wifi },
] as const;

function WebLinkRow({ url, ...content }: { icon: IconComponent; title: string; url: string }) {
  const { phone } = useServices();
  const { showError } = useFeedback();

  return <ListRow {...content} onPress={() => void phone.openUrl(url).catch(showError)} />;
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { version, privacyUrl, termsUrl } = useServices().appInfo;

  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.brand}>
        <BrandMark size={72} />
        <Text variant="title">{t('common.appName')}</Text>
        <Text variant="caption" selectable>
          {t('settings.about.version', { version })}
        </Text>
      </View>
      <Banner
        tone="warning"
        icon={PhoneOff}
        title={t('settings.about.emergency.title')}
        message={t('settings.about.emergency.message')}
      />
      <Section level="group" title={t('settings.about.data.title')}>
        <List>
          {dataCategories.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.about.data.${name}.title`)}
              subtitle={t(`settings.about.data.${name}.detail`)}
            />
          ))}
        </List>
      </Section>
      <Section level="group" title={t('settings.about.legal')}>
        <List>
          {privacyUrl ? (
            <WebLinkRow icon={Lock} title={t('settings.about.privacy')} url={privacyUrl} />
          ) : null}
          {termsUrl ? (
            <WebLinkRow icon={FileText} title={t('settings.about.terms')} url={termsUrl} />
          ) : null}
          <ListRow
            icon={ScrollText}
            title={t('settings.licenses.title')}
            onPress={() => router.push('/licenses')}
          />
        </List>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 2, paddingVertical: spacing.md },
});
