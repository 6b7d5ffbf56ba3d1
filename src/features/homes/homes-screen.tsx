import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResetToDashboard } from '@/application/home-selection';
import { useHomesQuery } from '@/application/queries/home-queries';
import { AccountButton } from '@/components/account-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import {
  Button,
  EmptyState,
  IconHalo,
  List,
  ListRow,
  ListSkeleton,
  Section,
} from '@/design-system';
import type { Home } from '@/models';
import { selectHome } from '@/store/preferences-store';

import { HomeCard } from './home-card';
import { JoinHomeRow } from './join-home-row';
import { LostHomeBanner } from './lost-home-banner';

const openCreateHome = () => router.push('/homes/new');

function NoHomes() {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconHalo icon={HousePlus} tone="info" />}
      title={t('homes.empty.title')}
      message={t('homes.empty.message')}
    >
      <Button label={t('homes.add.create')} onPress={openCreateHome} />
      <Button
        variant="secondary"
        label={t('homes.add.join')}
        onPress={() => router.push('/invitation')}
      />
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
          <JoinHomeRow />
        </List>
      </Section>
    </>
  );
}

export function HomesScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const homesQuery = useHomesQuery();
  const navigation = useNavigation();
  // Read once, because screens that open over this one change the answer.
  const [canGoBack] = useState(() => navigation.canGoBack());

  return (
    <Screen
      title={t('homes.title')}
      exit={canGoBack ? 'back' : 'none'}
      action={<AccountButton />}
      onRefresh={() =>
        queryClient.refetchQueries({ type: 'active', predicate: ({ meta }) => !meta?.isLocal })
      }
    >
      <LostHomeBanner />
      <QueryContent query={homesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(homes) => (homes.length === 0 ? <NoHomes /> : <HomeList homes={homes} />)}
      </QueryContent>
    </Screen>
  );
}
