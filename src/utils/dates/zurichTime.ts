import type { IsoDate } from './isoDate';

const HOUR_MS = 3_600_000;

/** Summer time starts and ends at 01:00 UTC on a last Sunday (Sommerzeitverordnung, SR 942.211). */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

// Computed from the ordinance because time zone support in `Intl` differs between Hermes platforms.
function getZurichOffsetMs(instantMs: number): number {
  const year = new Date(instantMs).getUTCFullYear();
  const isSummerTime =
    instantMs >= getTransitionMs(year, 2) && instantMs < getTransitionMs(year, 9);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

/** Returns the calendar date in Zurich at `instant`, whatever the device's time zone. */
export function getZurichDate(instant: Date): IsoDate {
  const instantMs = instant.getTime();
  return new Date(instantMs + getZurichOffsetMs(instantMs)).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in Zurich show `hour` o'clock on `date`. */
export function getZurichInstant(date: IsoDate, hour: number): Date {
  const wallClockMs = Date.parse(`${date}T00:00:00Z`) + hour * HOUR_MS;
  return new Date(wallClockMs - getZurichOffsetMs(wallClockMs - HOUR_MS));
}
