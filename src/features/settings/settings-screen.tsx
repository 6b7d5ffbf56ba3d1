import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { ProfileCard } from '@/components/account/profile-card';
import { SignOutRow } from '@/components/account/sign-out-row';
import { Screen } from '@/components/screen';
import { Badge, List, ListRow, Section } from '@/design-system';

import { useSettingsController } from './use-settings-controller';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { homeName, version, issueCount, temperatureUnit, summaries } = useSettingsController();

  const issueBadge = issueCount > 0 && (
    <Badge tone="warning" label={t('settings.readiness.issues', { count: issueCount })} />
  );

  return (
    <Screen exit="none" title={t('common.tabs.settings')}>
      <ProfileCard onPress={() => router.push('/account')} />
      <Section level="group" title={t('settings.groups.alerts')}>
        <List>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.readiness.title')}
            subtitle={t('settings.readiness.detail')}
            trailing={issueBadge}
            onPress={() => router.push('/readiness')}
          />
          <ListRow
            icon={Bell}
            title={t('settings.notifications.title')}
            subtitle={t('settings.notifications.detail')}
            onPress={() => router.push('/notifications')}
          />
          <ListRow
            icon={Phone}
            title={t('settings.contacts.title')}
            subtitle={summaries.contacts}
            onPress={() => router.push('/contacts')}
          />
        </List>
      </Section>
      <Section level="group" title={homeName}>
        <List>
          <ListRow
            icon={House}
            title={t('homes.details.title')}
            subtitle={t('settings.homeDetails')}
            onPress={() => router.push('/home-details')}
          />
          <ListRow
            icon={UsersRound}
            title={t('members.title')}
            subtitle={summaries.members}
            onPress={() => router.push('/members')}
          />
        </List>
      </Section>
      <Section level="group" title={t('settings.groups.app')}>
        <List>
          <ListRow
            icon={Thermometer}
            title={t('settings.units.title')}
            subtitle={t(`settings.units.${temperatureUnit}`)}
            onPress={() => router.push('/units')}
          />
          <ListRow
            icon={Sparkles}
            title={t('settings.plus.title')}
            subtitle={summaries.subscription}
            onPress={() => router.push('/subscription')}
          />
          <ListRow
            icon={Info}
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', { version })}
            onPress={() => router.push('/about')}
          />
          <SignOutRow />
        </List>
      </Section>
    </Screen>
  );
}
