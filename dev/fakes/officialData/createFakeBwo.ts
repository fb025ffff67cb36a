import { Router } from 'express';
import { addDaysToDate } from '../../../src/utils/dates/isoDate';
import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import type { RateRow } from '../../../src/utils/officialData/officialDataSchema';
import {
  getNextPublicationDate,
  isPublicationDue,
} from '../../../src/utils/officialData/publicationSchedule';
import { getNewestRow } from '../../../src/utils/officialData/rateHistory';
import type { RateFailureMode } from './failureModes';
import { renderCurrentRatePage, renderRateHistoryPage } from './renderBwoPages';
import { sendTransportFailure } from './sendTransportFailure';

const QUARTER_POINT_BASIS_POINTS = 25;

function appendConfirmingRows(history: RateRow[], now: Date): RateRow[] {
  if (!isPublicationDue(history, now)) return history;
  const validFrom = addDaysToDate(getNextPublicationDate(history), 1);
  return appendConfirmingRows([...history, { ...getNewestRow(history), validFrom }], now);
}

function rewriteFirstRow(history: RateRow[]): RateRow[] {
  return history.map((row, index) =>
    index === 0
      ? { ...row, rateBasisPoints: row.rateBasisPoints + QUARTER_POINT_BASIS_POINTS }
      : row,
  );
}

/** The two BWO pages. They confirm the rate on every publication day up to `getNow()`. */
export function createFakeBwo(initialHistory: RateRow[], getNow: () => Date) {
  // Holds only rows that were served or published on request, which must never change.
  let history = initialHistory;
  let failureMode: RateFailureMode | null = null;
  let requestCount = 0;

  const getHistory = () =>
    failureMode === 'latePublication' ? history : appendConfirmingRows(history, getNow());
  const getRate = () => getNewestRow(history).rateBasisPoints;

  const router = Router();
  router.use('/de', (_request, response, next) => {
    requestCount += 1;
    if (!sendTransportFailure(response, failureMode)) next();
  });
  router.get('/de/entwicklung-referenzzinssatz-und-durchschnittszinssatz', (_request, response) => {
    history = getHistory();
    const rows = failureMode === 'rewrittenValue' ? rewriteFirstRow(history) : history;
    response.send(renderRateHistoryPage(rows, failureMode !== 'missingHeaderRow'));
  });
  router.get('/de/referenzzinssatz', (_request, response) => {
    const offset = failureMode === 'pagesDisagree' ? QUARTER_POINT_BASIS_POINTS : 0;
    response.send(renderCurrentRatePage(getRate() + offset));
  });

  /** Publishes today. On a publication day the row takes the place of the confirming one. */
  function publishRate(rateBasisPoints: number): RateRow {
    const row = { validFrom: addDaysToDate(getZurichDate(getNow()), 1), rateBasisPoints };
    if (row.validFrom <= getNewestRow(history).validFrom) {
      throw new Error(
        `A row valid from ${row.validFrom} or later exists. Advance the clock a day.`,
      );
    }
    const earlierRows = appendConfirmingRows(history, getNow()).filter(
      ({ validFrom }) => validFrom < row.validFrom,
    );
    history = [...earlierRows, row];
    return row;
  }

  return {
    router,
    publishRate,
    publishLowerRate: () => publishRate(Math.max(0, getRate() - QUARTER_POINT_BASIS_POINTS)),
    setFailureMode(mode: RateFailureMode | null) {
      failureMode = mode;
    },
    getState: () => ({
      ...getNewestRow(getHistory()),
      rateFailureMode: failureMode,
      rateRequestCount: requestCount,
    }),
    reset() {
      history = initialHistory;
      failureMode = null;
      requestCount = 0;
    },
  };
}
