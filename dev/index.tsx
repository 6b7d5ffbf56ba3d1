import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import './phone-tasks';

// Loaded lazily, because react-native-maps throws when it is evaluated in a browser.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser-app') : import('./phone-app'),
);

registerRootComponent(DevApp);
