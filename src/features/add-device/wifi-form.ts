import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { WifiNetwork } from '@/application/services/device-provisioner';

const MAX_SSID_BYTE_COUNT = 32;
const MAX_PASSWORD_LENGTH = 64;
const MAX_SUPPORTED_FREQUENCY_MHZ = 2_500;

// Matches "Home_5G" and "Home 5 GHz", but not "Flat 25G" or "5Guys".
const FIVE_GHZ_NAME_PATTERN = /(^|\D)5[ _-]?g(hz)?($|[^a-z])/i;

// Neither value is trimmed, because spaces are significant. An open network has no password.
export const wifiSchema = z.object({
  ssid: z
    .string()
    .min(1, { error: () => t('errors.required') })
    .refine((ssid) => new TextEncoder().encode(ssid).length <= MAX_SSID_BYTE_COUNT, {
      error: () => t('addDevice.wifi.ssidTooLong'),
    }),
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH, { error: () => t('common.tooLong', { count: MAX_PASSWORD_LENGTH }) }),
});

/** The only holder of the Wi-Fi password, which is discarded when its screen unmounts. */
export function useWifiForm() {
  return useForm({
    resolver: standardSchemaResolver(wifiSchema),
    defaultValues: { ssid: '', password: '' },
  });
}

export type WifiForm = ReturnType<typeof useWifiForm>;

/** The evidence that `ssid` is a 5 GHz network. A known frequency overrides the name. */
export function getBandWarning(
  ssid: string,
  currentNetwork: WifiNetwork | undefined,
): 'frequency' | 'name' | undefined {
  const frequencyMhz = currentNetwork?.ssid === ssid ? currentNetwork.frequencyMhz : undefined;
  if (frequencyMhz === undefined) return FIVE_GHZ_NAME_PATTERN.test(ssid) ? 'name' : undefined;
  return frequencyMhz > MAX_SUPPORTED_FREQUENCY_MHZ ? 'frequency' : undefined;
}
