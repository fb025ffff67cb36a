import type { IsoDate } from '../../src/utils/dates/isoDate';
import { getZurichInstant } from '../../src/utils/dates/zurichTime';

/** At 10:00 in Zurich, the day's reminders and rate publication are due. */
export const DEFAULT_CLOCK_HOUR = 10;

export function getClockInstant(date: IsoDate, hour = DEFAULT_CLOCK_HOUR): Date {
  return getZurichInstant(date, hour);
}
