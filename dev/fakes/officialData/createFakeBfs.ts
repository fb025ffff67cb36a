import { Router } from 'express';
import { addMonthsToMonth, toYearMonth } from '../../../src/utils/dates/isoDate';
import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import { getNewestCpiMonth } from '../../../src/utils/officialData/cpiSeries';
import type { CpiSeries } from '../../../src/utils/officialData/officialDataSchema';
import type { CpiFailureMode } from './failureModes';
import {
  ASSETS_PATH,
  CURRENT_ASSET_ID,
  ORDER_NUMBER,
  renderAssetListing,
  renderCpiWorkbook,
} from './renderBfsFiles';
import { sendTransportFailure } from './sendTransportFailure';

/** Large enough to show on every base after rounding to one decimal. */
const MONTHLY_GROWTH_RATIO = 1.003;

/** Sets `month` on every base to the grown value of `sourceMonth`. */
function setGrownValues(series: CpiSeries, month: string, sourceMonth: string): CpiSeries {
  return Object.fromEntries(
    Object.entries(series).map(([baseMonth, values]) => {
      const value = Math.round((values[sourceMonth] ?? 100) * MONTHLY_GROWTH_RATIO * 10) / 10;
      return [baseMonth, { ...values, [month]: value }];
    }),
  );
}

/** The BFS asset listing and the workbook that it links. */
export function createFakeBfs(initialSeries: CpiSeries, getNow: () => Date) {
  let series = initialSeries;
  let failureMode: CpiFailureMode | null = null;
  let requestCount = 0;

  const router = Router();
  router.use(ASSETS_PATH, (_request, response, next) => {
    requestCount += 1;
    if (!sendTransportFailure(response, failureMode)) next();
  });
  router.get(ASSETS_PATH, (request, response) => {
    const isEmpty = failureMode === 'emptyListing' || request.query.orderNr !== ORDER_NUMBER;
    const listing = renderAssetListing(`${request.protocol}://${request.host}`);
    response.json(isEmpty ? { total: 0, skip: 0, data: [] } : listing);
  });
  router.get(`${ASSETS_PATH}/${CURRENT_ASSET_ID}/master`, async (_request, response) => {
    const oldMonth = getNewestCpiMonth(initialSeries);
    const workbook = await renderCpiWorkbook(
      failureMode === 'rewrittenValue' ? setGrownValues(series, oldMonth, oldMonth) : series,
      failureMode !== 'missingHeaderRow',
    );
    const byteCount = failureMode === 'truncatedWorkbook' ? workbook.length >> 1 : workbook.length;
    response.type('xlsx').send(workbook.subarray(0, byteCount));
  });

  return {
    router,
    /** Publishes the next month, 0.3 % above the last, and returns it as `YYYY-MM`. */
    publishMonth(): string {
      const newestMonth = getNewestCpiMonth(series);
      const month = addMonthsToMonth(newestMonth, 1);
      if (month >= toYearMonth(getZurichDate(getNow()))) {
        throw new Error(`Month ${month} has not ended. Advance the clock past it.`);
      }
      series = setGrownValues(series, month, newestMonth);
      return month;
    },
    setFailureMode(mode: CpiFailureMode | null) {
      failureMode = mode;
    },
    getState: () => ({
      newestCpiMonth: getNewestCpiMonth(series),
      cpiFailureMode: failureMode,
      cpiRequestCount: requestCount,
    }),
    reset() {
      series = initialSeries;
      failureMode = null;
      requestCount = 0;
    },
  };
}
