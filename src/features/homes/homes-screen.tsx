import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { useRefreshServerData } from '@/application/connectivity/use-refresh-server-data';
import { useResetToDashboard } from '@/application/home/home-selection';
import { useHomesQuery } from '@/application/queries/home-queries';
import { AccountButton } from '@/components/account/account-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { Button, EmptyState, IconHalo, List, ListRow, Section, Skeleton } from '@/design-system';
import type { Home } from '@/models';
import { selectHome } from '@/store/preferences-store';

import { HomeCard } from './home-card';
import { LostHomeBanner } from './lost-home-banner';

const openCreateHome = () => router.push('/homes/new');
const openJoinHome = () => router.push('/invitation');

function NoHomes() {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconHalo icon={HousePlus} tone="info" />}
      title={t('homes.empty.title')}
      message={t('homes.empty.message')}
    >
      <Button label={t('homes.add.create')} onPress={openCreateHome} />
      <Button variant="secondary" label={t('homes.add.join')} onPress={openJoinHome} />
    </EmptyState>
  );
}

function HomeList({ homes }: { homes: Home[] }) {
  const { t } = useTranslation();
  const resetToDashboard = useResetToDashboard();

  function openHome(homeId: string) {
    selectHome(homeId);
    resetToDashboard();
  }

  return (
    <>
      {homes.map((home) => (
        <HomeCard key={home.id} home={home} onPress={() => openHome(home.id)} />
      ))}
      <Section level="group" title={t('homes.add.title')}>
        <List>
          <ListRow
            icon={HousePlus}
            title={t('homes.add.create')}
            subtitle={t('homes.add.createDetail')}
            onPress={openCreateHome}
          />
          <ListRow
            icon={MailOpen}
            title={t('homes.add.join')}
            subtitle={t('homes.add.joinDetail')}
            onPress={openJoinHome}
          />
        </List>
      </Section>
    </>
  );
}

export function HomesScreen() {
  const { t } = useTranslation();
  const refreshServerData = useRefreshServerData();
  const homesQuery = useHomesQuery();
  // Not `canGoBack`, which also counts an Alarm Screen that is open over this one.
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.name === 'homes/index');

  return (
    <Screen
      title={t('homes.title')}
      exit={isFirstScreen ? 'none' : 'back'}
      action={<AccountButton />}
      onRefresh={refreshServerData}
    >
      <LostHomeBanner />
      <QueryContent query={homesQuery} skeleton={<Skeleton height={102} />}>
        {(homes) => (homes.length === 0 ? <NoHomes /> : <HomeList homes={homes} />)}
      </QueryContent>
    </Screen>
  );
}
