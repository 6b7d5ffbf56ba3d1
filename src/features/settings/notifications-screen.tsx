import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { usePushPermissionQuery } from '@/application/queries/permission-queries';
import { CoIcon } from '@/components/illustrations/co-icon';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import {
  Banner,
  colors,
  Icon,
  List,
  ListRow,
  ListSkeleton,
  Note,
  Section,
  sizes,
  SwitchRow,
} from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

import { EscalationSection } from './escalation-section';
import { useNotificationPreferences } from './use-notification-preferences';

const requiredCategories = [
  { name: 'alarms', icon: BellRing },
  { name: 'coElevated', icon: CoIcon },
] as const;

const optionalCategories = [
  { name: 'airQuality', icon: Wind },
  { name: 'deviceHealth', icon: BatteryLow },
  { name: 'reports', icon: ChartLine },
] as const;

export function NotificationsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.notifications' });
  const isOffline = useIsOffline();
  const { data: permission } = usePushPermissionQuery();
  const { query, pendingPreferences, savePreferences } = useNotificationPreferences();

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      {permission && permission.status !== 'granted' && (
        <Banner
          tone="danger"
          icon={BellOff}
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{ label: t('blocked.action'), onPress: () => router.push('/readiness') }}
        />
      )}
      <Section level="group" title={t('required.title')}>
        <List>
          {requiredCategories.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`required.${name}.title`)}
              subtitle={t(`required.${name}.detail`)}
              trailing={<Icon icon={Lock} size={sizes.iconSmall} color={colors.textCaption} />}
            />
          ))}
        </List>
      </Section>
      <Section level="group" title={t('optional.title')}>
        {isOffline && <Note icon={WifiOff} text={t('offline')} />}
        <QueryContent
          query={query}
          skeleton={<ListSkeleton rowCount={optionalCategories.length} />}
        >
          {(savedPreferences) => {
            const preferences = pendingPreferences ?? savedPreferences;
            return (
              <List>
                {optionalCategories.map(({ name, icon }) => (
                  <SwitchRow
                    key={name}
                    icon={icon}
                    title={t(`optional.${name}.title`)}
                    subtitle={t(`optional.${name}.detail`)}
                    disabled={isOffline}
                    isOn={preferences[name]}
                    onChange={(isOn) => savePreferences({ ...preferences, [name]: isOn })}
                  />
                ))}
              </List>
            );
          }}
        </QueryContent>
      </Section>
      <EscalationSection />
    </Screen>
  );
}
