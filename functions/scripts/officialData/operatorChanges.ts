import * as v from 'valibot';
import { isoDateSchema } from '../../../src/utils/dates/isoDate';
import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import { getNewestCpiMonth } from '../../../src/utils/officialData/cpiSeries';
import type { RateRow } from '../../../src/utils/officialData/officialDataSchema';
import { getNewestRow } from '../../../src/utils/officialData/rateHistory';
import { parseBasisPoints } from '../../src/providers/officialData/parseBasisPoints';
import type { ServerContext } from '../../src/ServerContext';
import {
  fetchVerifiedCpiSeries,
  fetchVerifiedRates,
} from '../../src/services/officialData/fetchVerifiedData';
import { findRateDrop } from '../../src/services/officialData/findRateDrop';
import type { OfficialDataSource } from '../../src/services/officialData/OfficialDataSource';
import {
  readCpiSeries,
  readRates,
  writeCpiSeries,
  writeRateHistory,
} from '../../src/services/officialData/officialDataStore';
import { findRateDefects, findRateRevisions } from '../../src/services/officialData/rateChecks';
import { assertNoProblems } from '../../src/services/officialData/UnsoundDataError';

/** A verified change that the operator can read before it is written. */
export interface OperatorChange {
  descriptionLines: string[];
  applyChange(): Promise<void>;
}

function createRateChange(
  context: ServerContext,
  knownHistory: RateRow[],
  history: RateRow[],
  deviations: string[],
): OperatorChange {
  const newRows = history.filter((row) => row.validFrom > getNewestRow(knownHistory).validFrom);
  const rateDrop = findRateDrop(knownHistory, history);
  return {
    descriptionLines: [
      ...deviations,
      ...newRows.map((row) => `New row ${row.validFrom}: ${row.rateBasisPoints} basis points`),
      rateDrop
        ? `Rate drop to ${rateDrop.rateBasisPoints} basis points: EVERY SUBSCRIBER GETS A PUSH`
        : 'No rate drop',
    ],
    applyChange: () => writeRateHistory(context, knownHistory, history),
  };
}

/** Adds a row, or replaces the row with the same `validFrom`, without contacting BWO. */
export async function prepareRateEntry(
  context: ServerContext,
  validFrom: string,
  percentText: string,
): Promise<OperatorChange> {
  if (!v.is(isoDateSchema, validFrom)) {
    throw new Error(`validFrom "${String(validFrom)}" is not a date as YYYY-MM-DD`);
  }
  const { history: knownHistory } = await readRates(context);
  const history = [
    ...knownHistory.filter((row) => row.validFrom !== validFrom),
    { validFrom, rateBasisPoints: parseBasisPoints(percentText) },
  ].sort((first, second) => first.validFrom.localeCompare(second.validFrom));
  assertNoProblems(findRateDefects(history, getZurichDate(context.clock.getNow())));
  return createRateChange(context, knownHistory, history, findRateRevisions(knownHistory, history));
}

/** Takes BWO's live table even where it deviates from the stored one. */
export async function prepareRateAcceptance(
  context: ServerContext,
  source: OfficialDataSource,
): Promise<OperatorChange> {
  const { history: knownHistory } = await readRates(context);
  const today = getZurichDate(context.clock.getNow());
  const { table, deviations } = await fetchVerifiedRates(source, knownHistory, today);
  return createRateChange(context, knownHistory, table, deviations);
}

/** Takes BFS's live series even where it deviates from the stored one. */
export async function prepareCpiAcceptance(
  context: ServerContext,
  source: OfficialDataSource,
): Promise<OperatorChange> {
  const knownSeries = await readCpiSeries(context);
  const today = getZurichDate(context.clock.getNow());
  const { table, deviations } = await fetchVerifiedCpiSeries(source, knownSeries, today);
  const monthLine = `Newest month: ${getNewestCpiMonth(table)} (stored: ${getNewestCpiMonth(knownSeries)})`;
  return {
    descriptionLines: [...deviations, monthLine],
    applyChange: () => writeCpiSeries(context, knownSeries, table),
  };
}
