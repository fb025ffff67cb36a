import Constants from 'expo-constants';
import * as v from 'valibot';
import type { ReleaseInfo } from './ReleaseInfo';

const appConfigSchema = v.object({
  version: v.string(),
  extra: v.object({
    functionsUrl: v.string(),
    operatorName: v.string(),
    operatorAddress: v.string(),
    operatorEmail: v.string(),
  }),
});

/** Reads the values that `app.config.js` embedded in the build. */
export function readReleaseConfiguration(): { functionsUrl: string; releaseInfo: ReleaseInfo } {
  const { version, extra } = v.parse(appConfigSchema, Constants.expoConfig);
  const { functionsUrl, ...operator } = extra;
  return { functionsUrl, releaseInfo: { version, ...operator } };
}
