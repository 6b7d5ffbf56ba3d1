import type { QueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

import type { Home } from '@/models';
import { useSessionStore } from '@/store/session-store';

import { queryKeys } from '../queries/query-keys';
import { updateCachedData, upsertById } from '../realtime/cache-updates';

/** Stores a home that the user created, joined or changed. */
export function cacheHome(queryClient: QueryClient, home: Home): void {
  updateCachedData<Home[]>(queryClient, queryKeys.homes, (homes) => upsertById(homes, home));
}

/** Removes a home that the user deleted or left, which leads to choosing or creating another. */
export function evictHome(queryClient: QueryClient, homeId: string): void {
  updateCachedData<Home[]>(queryClient, queryKeys.homes, (homes) =>
    homes.filter(({ id }) => id !== homeId),
  );
  useSessionStore.setState({ isChoosingHome: true, lastOpenedHome: undefined });
  queryClient.removeQueries({ queryKey: queryKeys.home(homeId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.openAlarms });
}

interface NavigationTree {
  routes: { name: string; state?: NavigationTree }[];
}

/** Whether selecting another home would discard a screen, such as a form or Add Device. */
export function hasOpenHomeScreen(tree: NavigationTree | undefined): boolean {
  return (tree?.routes ?? []).some(({ name, state }) =>
    name === '(home)'
      ? state?.routes.some((route) => route.name !== '(tabs)')
      : hasOpenHomeScreen(state),
  );
}

/** Returns a function that opens the Dashboard with no screen or filter left from another home. */
export function useResetToDashboard(): () => void {
  const rootNavigation = useNavigation('/');
  return () =>
    rootNavigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 0, routes: [{ name: '(signed-in)' }] }),
    );
}
