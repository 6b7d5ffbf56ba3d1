import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/application/app-providers';
import type { Services } from '@/application/services';

// The root layout hides the splash screen once it has read the stored session.
void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
