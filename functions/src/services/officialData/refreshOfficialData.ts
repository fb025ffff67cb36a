import { getZurichDate } from '../../../../src/utils/dates/zurichTime';
import { getNewestCpiMonth, isCpiOverdue } from '../../../../src/utils/officialData/cpiSeries';
import {
  getNextPublicationDate,
  isPublicationDue,
  isRateStale,
} from '../../../../src/utils/officialData/publicationSchedule';
import { getNewestRow } from '../../../../src/utils/officialData/rateHistory';
import type { ServerContext } from '../../ServerContext';
import { fetchVerifiedCpiSeries, fetchVerifiedRates } from './fetchVerifiedData';
import type { OfficialDataSource } from './OfficialDataSource';
import { readCpiSeries, readRates, writeCpiSeries, writeRateHistory } from './officialDataStore';
import { assertNoProblems, UnsoundDataError } from './UnsoundDataError';

function logRefreshFailure({ logger }: ServerContext, subject: 'rate' | 'cpi', error: unknown) {
  const alert = error instanceof UnsoundDataError ? 'DataRejected' : 'RefreshFailed';
  logger.logAlert(`${subject}${alert}`, `Kept the last good ${subject} data`, {
    reason: String(error),
  });
}

async function refreshRates(context: ServerContext, source: OfficialDataSource) {
  const { clock, logger } = context;
  try {
    const { history: knownHistory } = await readRates(context);
    const today = getZurichDate(clock.getNow());
    const { table, deviations } = await fetchVerifiedRates(source, knownHistory, today);
    assertNoProblems(deviations);
    await writeRateHistory(context, knownHistory, table);
    logger.logInfo('Stored the rate table', getNewestRow(table));
  } catch (error) {
    logRefreshFailure(context, 'rate', error);
  }

  const { history } = await readRates(context);
  if (isRateStale(history, clock.getNow())) {
    logger.logAlert('rateStale', 'A due BWO row is not stored, so requests are not sold', {
      publicationDate: getNextPublicationDate(history),
    });
  }
}

async function refreshCpiSeries(context: ServerContext, source: OfficialDataSource) {
  const { clock, logger } = context;
  const today = getZurichDate(clock.getNow());
  try {
    const knownSeries = await readCpiSeries(context);
    const { table, deviations } = await fetchVerifiedCpiSeries(source, knownSeries, today);
    assertNoProblems(deviations);
    await writeCpiSeries(context, knownSeries, table);
    logger.logInfo('Stored the CPI series', { newestMonth: getNewestCpiMonth(table) });
  } catch (error) {
    logRefreshFailure(context, 'cpi', error);
  }

  const series = await readCpiSeries(context);
  if (isCpiOverdue(series, today)) {
    logger.logAlert('cpiOverdue', 'The next CPI month is two weeks overdue', {
      newestMonth: getNewestCpiMonth(series),
    });
  }
}

/** A source that fails is logged as an alert, and neither delays nor blocks the other. */
export async function refreshOfficialData(context: ServerContext, source: OfficialDataSource) {
  await Promise.all([refreshRates(context, source), refreshCpiSeries(context, source)]);
}

/** Contacts BWO only while a row is due and not stored yet. */
export async function pollRatePublication(context: ServerContext, source: OfficialDataSource) {
  const { history } = await readRates(context);
  if (isPublicationDue(history, context.clock.getNow())) await refreshRates(context, source);
}
