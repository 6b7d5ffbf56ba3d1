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
  const { home, devicesQuery, devices, airDevice, summaryInput, refreshDashboard } =
    useDashboardController();
  const { problems, freshness } = summaryInput;
  const isCurrent = freshness === 'current';
  // A problem shows even while the device list is loading or has failed.
  const hasStatus = devices.length > 0 || problems.length > 0;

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
      {hasStatus && <HomeStatusPanel {...summaryInput} devices={devices} />}
      <ProblemList problems={problems} />
      <QueryContent query={devicesQuery} skeleton={<DashboardSkeleton hasPanel={!hasStatus} />}>
        {() =>
          devices.length === 0 ? (
            <>
              <NoDevices role={home.role} />
              <AirSuggestionTile />
            </>
          ) : (
            <>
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
