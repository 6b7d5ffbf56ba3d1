import type { Services } from '@/application/services';
import { expoPhone } from '@/infrastructure/expo-phone';

import { showSystemBanner } from './system-banner';

const SESSION_TOKEN_KEY = 'larum-dev-session-token';
const PUSH_TOKEN_KEY = 'larum-dev-push-token';

export function getBrowserPushToken(): string {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? `dev-browser-${Math.random()}`;
  localStorage.setItem(PUSH_TOKEN_KEY, token);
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
    readToken: () => Promise.resolve(localStorage.getItem(SESSION_TOKEN_KEY) ?? undefined),
    writeToken: (token) => Promise.resolve(localStorage.setItem(SESSION_TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(SESSION_TOKEN_KEY)),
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
