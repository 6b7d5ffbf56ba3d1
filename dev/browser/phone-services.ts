import type { Services } from '@/application/services';
import { expoPhone } from '@/infrastructure/expo-phone';

import { storageKeys } from './storage-keys';
import { showSystemBanner } from './system-banner';

export function getBrowserPushToken(): string {
  const token = localStorage.getItem(storageKeys.pushToken) ?? `dev-browser-${Math.random()}`;
  localStorage.setItem(storageKeys.pushToken, token);
  return token;
}

function showSystemAction(title: string, body: string): Promise<void> {
  showSystemBanner({ title, body });
  return Promise.resolve();
}

function downloadCsv(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

const doNothing = () => undefined;

/** What the phone's own apps and hardware would do. A banner names each action. */
export const browserPhoneServices = {
  tokenStorage: {
    readToken: () => Promise.resolve(localStorage.getItem(storageKeys.sessionToken) ?? undefined),
    writeToken: (token) => Promise.resolve(localStorage.setItem(storageKeys.sessionToken, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(storageKeys.sessionToken)),
  },
  phone: {
    ...expoPhone,
    openUrl: (url) => showSystemAction('Opened outside Larum', url),
    openSettings: () => showSystemAction('Phone settings', 'Use the stand-in controls.'),
    playHaptic: doNothing,
  },
  sharing: {
    copyText: (text) => showSystemAction('Clipboard', text),
    shareText: (text) => showSystemAction('Share sheet', text),
    shareCsv: downloadCsv,
  },
  alarmSignal: { startSignal: () => doNothing, keepScreenAwake: () => doNothing },
  crashReporter: { reportError: (error) => console.error(error) },
} satisfies Partial<Services>;
