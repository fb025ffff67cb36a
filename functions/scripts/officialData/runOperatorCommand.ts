import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import { getNewestCpiMonth, isCpiOverdue } from '../../../src/utils/officialData/cpiSeries';
import {
  getNextPublicationDate,
  isRateStale,
} from '../../../src/utils/officialData/publicationSchedule';
import { getNewestRow } from '../../../src/utils/officialData/rateHistory';
import type { ServerContext } from '../../src/ServerContext';
import type { OfficialDataSource } from '../../src/services/officialData/OfficialDataSource';
import { readCpiSeries, readRates } from '../../src/services/officialData/officialDataStore';
import { prepareCpiAcceptance, prepareRateAcceptance, prepareRateEntry } from './operatorChanges';

export const USAGE = `Usage: npm run official-data -- <command> --project <id> [--apply]

  status                              Show the stored data
  enter-rate <YYYY-MM-DD> <percent>   Add or replace the row that is valid from that date
  accept-rates                        Take BWO's live table, with its corrections
  accept-cpi                          Take BFS's live series, with its corrections

Without --apply, a command only shows what it would change.`;

async function describeStatus(context: ServerContext): Promise<string[]> {
  const now = context.clock.getNow();
  const { history, checkedDate } = await readRates(context);
  const { validFrom, rateBasisPoints } = getNewestRow(history);
  const series = await readCpiSeries(context);
  return [
    `Newest row ${validFrom}: ${rateBasisPoints} basis points, checked on ${checkedDate}`,
    `Next publication: ${getNextPublicationDate(history)}, stale: ${isRateStale(history, now)}`,
    `Newest CPI month: ${getNewestCpiMonth(series)}, overdue: ${isCpiOverdue(series, getZurichDate(now))}`,
  ];
}

function prepareChange(context: ServerContext, source: OfficialDataSource, args: string[]) {
  const [command, validFrom, percentText] = args;
  if (command === 'accept-rates' && args.length === 1)
    return prepareRateAcceptance(context, source);
  if (command === 'accept-cpi' && args.length === 1) return prepareCpiAcceptance(context, source);
  if (command === 'enter-rate' && validFrom && percentText && args.length === 3) {
    return prepareRateEntry(context, validFrom, percentText);
  }
  throw new Error(USAGE);
}

/** Returns the lines to print. Rejects, and writes nothing, if the change is unsound. */
export async function runOperatorCommand(
  context: ServerContext,
  source: OfficialDataSource,
  { args, shouldApply }: { args: string[]; shouldApply: boolean },
): Promise<string[]> {
  if (args[0] === 'status') return describeStatus(context);
  const change = await prepareChange(context, source, args);
  if (!shouldApply) return [...change.descriptionLines, 'Nothing was written. Add --apply.'];
  await change.applyChange();
  return [...change.descriptionLines, 'Stored.', ...(await describeStatus(context))];
}
