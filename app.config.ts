import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#101214';
const DEVICE_HOTSPOT_HOST = '192.168.4.1';

const { env } = process;

// Xcode and Gradle bundle a release with `expo export:embed`. EAS also names its profile.
const isReleaseBuild =
  process.argv.includes('export:embed') ||
  ['preview', 'production'].includes(env.EAS_BUILD_PROFILE ?? '');

if (isReleaseBuild && !env.LARUM_SERVER_URL?.startsWith('https://')) {
  throw new Error('LARUM_SERVER_URL must be set to an https:// URL for a release build');
}

// The plugin uploads source maps during a release build, and fails the build if it has no token.
const sentryPlugins: ExpoConfig['plugins'] = env.SENTRY_AUTH_TOKEN
  ? [['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }]]
  : [];

const locationReason =
  'Larum checks whether you’re home, to allow alarm tests and to decide when to alert your contacts.';

const config: ExpoConfig = {
  name: 'Larum',
  slug: 'larum',
  scheme: 'larum',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.larum',
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.critical-alerts': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Larum sends your Wi-Fi details straight to your new alarm.',
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.larum',
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.ACCESS_NOTIFICATION_POLICY'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // An app that is built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-font',
      {
        fonts: [
          './assets/fonts/WantedSans-Medium.ttf',
          './assets/fonts/WantedSans-Bold.ttf',
          './assets/fonts/WantedSans-ExtraBold.ttf',
        ],
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#58D9BC',
        sounds: [
          './assets/sounds/smoke_alarm.wav',
          './assets/sounds/co_alarm.wav',
          './assets/sounds/water_alarm.wav',
        ],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationAlwaysAndWhenInUsePermission: locationReason,
        locationAlwaysPermission: locationReason,
        // Never requested. The module links Core Motion, so the App Store requires a text.
        motionUsagePermission: 'Larum doesn’t use your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Larum uses the camera to scan the QR code on your alarm.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    'react-native-wifi-reborn',
    ['./plugins/with-hotspot-cleartext', { host: DEVICE_HOTSPOT_HOST }],
    // The text is English, and charts and level scales must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    ...sentryPlugins,
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    serverUrl: env.LARUM_SERVER_URL,
    shopUrl: env.LARUM_SHOP_URL,
    termsUrl: env.LARUM_TERMS_URL,
    privacyUrl: env.LARUM_PRIVACY_URL,
    sentryDsn: env.SENTRY_DSN,
    deviceHotspotUrl: `http://${DEVICE_HOTSPOT_HOST}`,
    hasGoogleMapsKey: Boolean(env.GOOGLE_MAPS_API_KEY),
  },
};

export default config;
