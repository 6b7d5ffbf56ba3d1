import '@/content/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createQueryClient } from './queries/query-cache';
import { createPersistOptions } from './queries/stored-queries';
import { ServicesContext, type Services } from './services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          {/* Preloading focuses a hidden field on iOS, even at a start into an alarm. */}
          <KeyboardProvider preload={false}>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
