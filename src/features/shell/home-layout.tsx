import { Redirect, Stack } from 'expo-router';
import { useEffect } from 'react';

import { CurrentHomeContext } from '@/application/home/current-home';
import { useHomesQuery } from '@/application/queries/home-queries';
import { AccountButton } from '@/components/account/account-button';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { DashboardSkeleton } from '@/features/dashboard/dashboard-skeleton';
import type { Home } from '@/models';
import { usePreferencesStore } from '@/store/preferences-store';
import { useSessionStore } from '@/store/session-store';

import { useStackOptions } from './use-stack-options';

function HomeStack({ home }: { home: Home }) {
  const stackOptions = useStackOptions();
  const { id, name } = home;

  useEffect(() => {
    useSessionStore.setState({ lastOpenedHome: { id, name } });
    usePreferencesStore.setState(({ selectedHomeId = id }) => ({ selectedHomeId }));
  }, [id, name]);

  return (
    <CurrentHomeContext value={home}>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={home.role === 'owner'}>
          <Stack.Screen name="members/invite" />
          <Stack.Screen name="contacts/new" />
          <Stack.Screen name="contacts/[contactId]" />
        </Stack.Protected>
      </Stack>
    </CurrentHomeContext>
  );
}

/** Provides the selected home to its routes, or leads to choosing or creating one. */
export function HomeLayout() {
  const homesQuery = useHomesQuery();
  const selectedHomeId = usePreferencesStore((state) => state.selectedHomeId);
  const isChoosingHome = useSessionStore((state) => state.isChoosingHome);

  const homes = homesQuery.data;
  if (!homes) {
    return (
      <Screen exit="none" action={<AccountButton />}>
        <QueryContent query={homesQuery} skeleton={<DashboardSkeleton />} />
      </Screen>
    );
  }

  if (homes.length === 0) return <Redirect href="/homes/new" />;

  // A home that is gone is never silently replaced: another home's status could pass for its own.
  const home = selectedHomeId ? homes.find(({ id }) => id === selectedHomeId) : homes[0];
  if (!home || isChoosingHome) return <Redirect href="/homes" />;

  return <HomeStack key={home.id} home={home} />;
}
