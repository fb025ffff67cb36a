import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { isoDateSchema } from '../../../../src/utils/dates/isoDate';
import { getZurichDate } from '../../../../src/utils/dates/zurichTime';
import {
  cpiSeriesSchema,
  rateHistorySchema,
  type CpiSeries,
  type RateRow,
} from '../../../../src/utils/officialData/officialDataSchema';
import { isRateStale } from '../../../../src/utils/officialData/publicationSchedule';
import type { ServerContext } from '../../ServerContext';
import { findRateDrop } from './findRateDrop';

const RATES_PATH = 'officialData/referenceRates';
const CPI_PATH = 'officialData/cpiSeries';

const storedRatesSchema = v.object({ history: rateHistorySchema, checkedDate: isoDateSchema });
type StoredRates = v.InferOutput<typeof storedRatesSchema>;

function parseRates(context: ServerContext, snapshot: DocumentSnapshot): StoredRates {
  if (snapshot.exists) return v.parse(storedRatesSchema, snapshot.data());
  const { rateHistory, rateCheckedDate } = context.bundledOfficialData;
  return { history: rateHistory, checkedDate: rateCheckedDate };
}

function parseCpiSeries(context: ServerContext, snapshot: DocumentSnapshot): CpiSeries {
  if (snapshot.exists) return v.parse(cpiSeriesSchema, snapshot.get('series'));
  return context.bundledOfficialData.cpiSeries;
}

/** A table was verified against `known`, so it may only replace `known` or an identical table. */
function assertNoConcurrentUpdate<Table>(path: string, stored: Table, known: Table, next: Table) {
  if (!isDeepStrictEqual(stored, known) && !isDeepStrictEqual(stored, next)) {
    throw new Error(`${path} was updated concurrently with different content`);
  }
}

export async function readRates(context: ServerContext): Promise<StoredRates> {
  return parseRates(context, await context.firestore.doc(RATES_PATH).get());
}

export async function readCpiSeries(context: ServerContext): Promise<CpiSeries> {
  return parseCpiSeries(context, await context.firestore.doc(CPI_PATH).get());
}

/** While this is true, no request letter may be sold. */
export async function isStoredRateStale(context: ServerContext): Promise<boolean> {
  const { history } = await readRates(context);
  return isRateStale(history, context.clock.getNow());
}

/** Stores a verified `history` and, in the same transaction, the rate drop that it brings. */
export async function writeRateHistory(
  context: ServerContext,
  knownHistory: RateRow[],
  history: RateRow[],
): Promise<void> {
  const { firestore, clock } = context;
  const now = clock.getNow();
  const reference = firestore.doc(RATES_PATH);
  await firestore.runTransaction(async (transaction) => {
    const stored = parseRates(context, await transaction.get(reference));
    assertNoConcurrentUpdate(RATES_PATH, stored.history, knownHistory, history);

    const rateDrop = findRateDrop(stored.history, history);
    if (rateDrop) {
      const dropReference = firestore.collection('rateDrops').doc(rateDrop.validFrom);
      const isRecorded = (await transaction.get(dropReference)).exists;
      if (!isRecorded) transaction.create(dropReference, { ...rateDrop, createdAt: now });
    }
    // A table that lacks a due row does not show that the rate is still current.
    const checkedDate = isRateStale(history, now) ? stored.checkedDate : getZurichDate(now);
    transaction.set(reference, { history, checkedDate } satisfies StoredRates);
  });
}

export async function writeCpiSeries(
  context: ServerContext,
  knownSeries: CpiSeries,
  series: CpiSeries,
): Promise<void> {
  const { firestore } = context;
  const reference = firestore.doc(CPI_PATH);
  await firestore.runTransaction(async (transaction) => {
    const storedSeries = parseCpiSeries(context, await transaction.get(reference));
    assertNoConcurrentUpdate(CPI_PATH, storedSeries, knownSeries, series);
    transaction.set(reference, { series });
  });
}
