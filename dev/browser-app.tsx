import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/application/services';
import boldFont from '@/assets/fonts/WantedSans-Bold.ttf';
import extraBoldFont from '@/assets/fonts/WantedSans-ExtraBold.ttf';
import mediumFont from '@/assets/fonts/WantedSans-Medium.ttf';
import { colors } from '@/design-system';
import { createAxiosTransport } from '@/infrastructure/axios-transport';
import { readBuildConfig } from '@/infrastructure/build-config';
import { ExpoClipPlayer } from '@/infrastructure/expo-clip-player';
import { createSocketRealtime } from '@/infrastructure/socket-realtime';

import { ControlPanel } from './browser/control-panel';
import { DrawnHomeMap } from './browser/drawn-home-map';
import { browserPhoneServices, getBrowserPushToken } from './browser/phone-services';
import { createSimulatorScanner } from './browser/simulator-scanner';
import { connectStoredControls } from './browser/stored-controls';
import { showSystemBanner, SystemBanner } from './browser/system-banner';
import { createControlledServices } from './stand-ins/controlled-services';
import { useControls } from './stand-ins/controls';
import { createSimulatorProvisioner, getDevStackUrls, pollSentPushes } from './stand-ins/dev-stack';
import { exampleUrls } from './stand-ins/example-urls';
import { createStandInPushNotifications } from './stand-ins/push-notifications';

connectStoredControls();

const { serverUrl, simulatorUrl } = getDevStackUrls(window.location.host);
const pushToken = getBrowserPushToken();
const { pushNotifications, deliverPush } = createStandInPushNotifications(pushToken);

const pushPollingStart = pollSentPushes(serverUrl, pushToken, ({ title, body, data }) => {
  const { network, notificationPermission } = useControls.getState();
  if (network === 'offline' || notificationPermission !== 'granted') return;
  deliverPush({ data, wasTapped: false });
  showSystemBanner({ title, body, onPress: () => deliverPush({ data, wasTapped: true }) });
});

const services: Services = {
  ...browserPhoneServices,
  ...createControlledServices(
    createAxiosTransport(serverUrl),
    createSimulatorScanner(simulatorUrl),
  ),
  realtime: createSocketRealtime(serverUrl),
  appInfo: { version: readBuildConfig().version, ...exampleUrls },
  pushNotifications: {
    ...pushNotifications,
    getToken: () => pushPollingStart.then(() => pushNotifications.getToken()),
  },
  deviceProvisioner: createSimulatorProvisioner(simulatorUrl),
  HomeMap: DrawnHomeMap,
  ClipPlayer: ExpoClipPlayer,
};

export default function BrowserApp() {
  // A phone build embeds the fonts; a browser downloads them.
  const [areFontsLoaded] = useFonts({
    'WantedSans-Medium': mediumFont,
    'WantedSans-Bold': boldFont,
    'WantedSans-ExtraBold': extraBoldFont,
  });

  return (
    <View style={styles.window}>
      {areFontsLoaded && <AppRoot services={services} />}
      <ControlPanel simulatorUrl={simulatorUrl} />
      <SystemBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.background },
});
