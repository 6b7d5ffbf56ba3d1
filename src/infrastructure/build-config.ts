import Constants from 'expo-constants';
import { z } from 'zod';

const configSchema = z.object({
  version: z.string(),
  extra: z.object({
    serverUrl: z.string().optional(),
    shopUrl: z.string().optional(),
    termsUrl: z.string().optional(),
    privacyUrl: z.string().optional(),
    sentryDsn: z.string().optional(),
    deviceHotspotUrl: z.string(),
    hasGoogleMapsKey: z.boolean(),
  }),
});

/** The values that `app.config.ts` fixed when the app was built. */
export function readBuildConfig() {
  const { version, extra } = configSchema.parse(Constants.expoConfig);
  return { version, ...extra };
}
