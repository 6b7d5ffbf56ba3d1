import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { readBuildConfig } from '@/infrastructure/build-config';
import { defineGeofenceTask } from '@/infrastructure/geofence-task';
import { createPhoneServices } from '@/infrastructure/phone-services';

const { serverUrl } = readBuildConfig();
if (!serverUrl) throw new Error('LARUM_SERVER_URL was not set when the app was built');

defineGeofenceTask(serverUrl);

const services = createPhoneServices(serverUrl);

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
