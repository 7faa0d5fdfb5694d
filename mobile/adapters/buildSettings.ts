import Constants from 'expo-constants';
import { z } from 'zod';

/** What app.config.ts put into this build. */
export const buildSettings = z
  .object({ buildId: z.string(), serverUrl: z.string() })
  .parse(Constants.expoConfig?.extra);
