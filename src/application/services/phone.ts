import type { TemperatureUnit } from '@/store/preferences-store';

export type Unsubscribe = () => void;

/** `undetermined` can still be requested in the app; `denied` needs the phone's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface AppInfo {
  version: string;
  /** The maker's online shop. Without it the app shows no shop links. */
  shopUrl?: string;
  /** The maker's terms of use and privacy policy. The app links to each only if it is set. */
  termsUrl?: string;
  privacyUrl?: string;
}

export interface TokenStorage {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Network {
  /** Reports the current state, then every change. */
  subscribeToConnectivity(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

interface Locale {
  /** ISO 3166-1 alpha-2. */
  regionCode?: string;
  timeZone: string;
  temperatureUnit: TemperatureUnit;
}

export interface Phone {
  getLocale(): Locale;
  /** Opens a `tel:` or web URL in the app that handles it. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(kind: 'success' | 'error' | 'selection'): void;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
