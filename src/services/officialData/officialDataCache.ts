import * as v from 'valibot';
import { mergeOfficialData } from '../../utils/officialData/mergeOfficialData';
import { officialDataSchema, type OfficialData } from '../../utils/officialData/officialDataSchema';
import type { AppServices } from '../createAppServices';

const CACHE_KEY = 'officialData';
const cacheRecordSchema = v.pipe(v.string(), v.parseJson(), officialDataSchema);

/** Returns the newer of the bundled and the cached data. An unreadable cache counts as empty. */
export async function readOfficialData({
  keyValueStore,
  bundledOfficialData,
}: AppServices): Promise<OfficialData> {
  try {
    const [record] = await keyValueStore.getValues([CACHE_KEY]);
    return mergeOfficialData(bundledOfficialData, v.parse(cacheRecordSchema, record));
  } catch {
    return bundledOfficialData;
  }
}

/** Caches the server's data, and returns the newer of it and the bundled data. */
export async function fetchOfficialData(services: AppServices): Promise<OfficialData> {
  const [rate, cpi] = await Promise.all([
    services.callServer('getCurrentRate', {}),
    services.callServer('getCpiSeries', {}),
  ]);
  const serverData: OfficialData = {
    rateHistory: rate.history,
    rateCheckedDate: rate.checkedDate,
    cpiSeries: cpi.series,
  };
  const officialData = mergeOfficialData(services.bundledOfficialData, serverData);
  // On a full disk the fresh figures still apply until the app closes.
  await services.keyValueStore.setValue(CACHE_KEY, JSON.stringify(serverData)).catch(() => {});
  return officialData;
}
