import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { getLatestRate } from '../../../../src/utils/officialData/rateHistory';
import type { ServerContext } from '../../ServerContext';
import type { OfficialDataSource } from '../../services/officialData/OfficialDataSource';
import { readCpiSeries, readRates } from '../../services/officialData/officialDataStore';
import {
  pollRatePublication,
  refreshOfficialData,
} from '../../services/officialData/refreshOfficialData';
import { baseOptions } from '../baseOptions';
import { defineCallable } from '../defineCallable';

const scheduleOptions = {
  ...baseOptions,
  timeZone: 'Europe/Zurich',
  // Covers two downloads in sequence, each with three attempts and the longest pauses.
  timeoutSeconds: 300,
  memory: '512MiB',
} satisfies Partial<ScheduleOptions>;

export function createOfficialDataFunctions(context: ServerContext, source: OfficialDataSource) {
  return {
    getCurrentRate: defineCallable('getCurrentRate', baseOptions, async () => {
      const { history, checkedDate } = await readRates(context);
      const { rateBasisPoints, publishedDate } = getLatestRate(history);
      return { rateBasisPoints, publishedDate, checkedDate, history };
    }),

    getCpiSeries: defineCallable('getCpiSeries', baseOptions, async () => ({
      series: await readCpiSeries(context),
    })),

    refreshOfficialData: onSchedule({ ...scheduleOptions, schedule: '5 9 * * *' }, () =>
      refreshOfficialData(context, source),
    ),

    pollRatePublication: onSchedule({ ...scheduleOptions, schedule: '*/15 * * * *' }, () =>
      pollRatePublication(context, source),
    ),
  };
}
