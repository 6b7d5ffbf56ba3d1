import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/application/app-providers';
import type { Services } from '@/application/services';
import { routeContext } from '@/route-context';

// The root layout hides the splash screen once it has read the stored session.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
