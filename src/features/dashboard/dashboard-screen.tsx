import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Grid, IconButton, Section } from '@/design-system';

import { AirSuggestionTile, AirTile } from './air-tile';
import { DashboardSkeleton } from './dashboard-skeleton';
import { DeviceCard } from './device-card';
import { HomeStatusPanel } from './home-status-panel';
import { HomeSwitcher } from './home-switcher';
import { NoDevices } from './no-devices';
import { NotificationWarning } from './notification-warning';
import { OtherHomeAlarms } from './other-home-alarms';
import { ProblemList } from './problem-list';
import { useDashboardController } from './use-dashboard-controller';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { home, devicesQuery, airDevice, summaryInput, refreshDashboard } =
    useDashboardController();
  const { problems, freshness } = summaryInput;
  const isCurrent = freshness === 'current';

  const addButton = home.role === 'owner' && (
    <IconButton
      icon={Plus}
      label={t('dashboard.addDevice')}
      onPress={() => router.push('/add-device')}
    />
  );

  return (
    <Screen
      exit="none"
      title={<HomeSwitcher name={home.name} />}
      action={addButton}
      onRefresh={refreshDashboard}
    >
      <OtherHomeAlarms currentHomeId={home.id} />
      <NotificationWarning />
      <QueryContent query={devicesQuery} skeleton={<DashboardSkeleton />}>
        {(devices) =>
          devices.length === 0 ? (
            <>
              <NoDevices role={home.role} />
              <AirSuggestionTile />
            </>
          ) : (
            <>
              <HomeStatusPanel {...summaryInput} devices={devices} />
              <ProblemList problems={problems} />
              {airDevice ? <AirTile device={airDevice} /> : <AirSuggestionTile />}
              <Section title={t('dashboard.devices')}>
                <Grid>
                  {devices.map((device) => (
                    <DeviceCard key={device.id} device={device} isCurrent={isCurrent} />
                  ))}
                </Grid>
              </Section>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
