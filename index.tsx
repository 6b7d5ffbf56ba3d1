import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { readBuildConfig } from '@/infrastructure/build-config';
import { createPhoneServices } from '@/infrastructure/phone-services';

const { serverUrl } = readBuildConfig();
if (!serverUrl) throw new Error('LARUM_SERVER_URL was not set when the app was built');

const services = createPhoneServices(serverUrl);

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
