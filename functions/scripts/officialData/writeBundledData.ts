import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import { getNewestCpiMonth } from '../../../src/utils/officialData/cpiSeries';
import type { OfficialData } from '../../../src/utils/officialData/officialDataSchema';
import {
  getNextPublicationDate,
  isRateStale,
} from '../../../src/utils/officialData/publicationSchedule';
import { getNewestRow } from '../../../src/utils/officialData/rateHistory';
import {
  fetchVerifiedCpiSeries,
  fetchVerifiedRates,
} from '../../src/services/officialData/fetchVerifiedData';
import type { OfficialDataSource } from '../../src/services/officialData/OfficialDataSource';
import { assertNoProblems } from '../../src/services/officialData/UnsoundDataError';

const RATE_ATTRIBUTION = 'Bundesamt für Wohnungswesen (BWO), Hypothekarischer Referenzzinssatz';
const CPI_ATTRIBUTION = 'Quelle: Bundesamt für Statistik (BFS), Landesindex der Konsumentenpreise';

interface BundleOptions {
  source: OfficialDataSource;
  knownData: OfficialData;
  now: Date;
  outputDirectory: string;
  shouldAcceptCorrections: boolean;
}

/** One value a line, so that a diff shows exactly which figures changed. */
function writeJson(path: string, content: object): Promise<void> {
  return writeFile(path, `${JSON.stringify(content, null, 1)}\n`);
}

/** Applies the server's checks, and writes both files or neither. Returns the lines to print. */
export async function writeBundledData(options: BundleOptions): Promise<string[]> {
  const { source, knownData, now, outputDirectory } = options;
  const today = getZurichDate(now);
  const [rates, cpi] = await Promise.all([
    fetchVerifiedRates(source, knownData.rateHistory, today),
    fetchVerifiedCpiSeries(source, knownData.cpiSeries, today),
  ]);
  const deviations = [...rates.deviations, ...cpi.deviations];
  if (!options.shouldAcceptCorrections) assertNoProblems(deviations);
  if (isRateStale(rates.table, now)) {
    throw new Error(`BWO's table lacks the row due on ${getNextPublicationDate(rates.table)}`);
  }

  await writeJson(join(outputDirectory, 'referenceRates.json'), {
    source: RATE_ATTRIBUTION,
    checkedDate: today,
    history: rates.table,
  });
  await writeJson(join(outputDirectory, 'cpiSeries.json'), {
    source: CPI_ATTRIBUTION,
    series: cpi.table,
  });
  return [
    ...deviations,
    `Newest rate row: ${getNewestRow(rates.table).validFrom}`,
    `Newest CPI month: ${getNewestCpiMonth(cpi.table)}`,
  ];
}
