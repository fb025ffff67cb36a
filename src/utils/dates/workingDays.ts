import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, countDays, type IsoDate } from './isoDate';

/** New Year, Berchtold's Day, National Day, Christmas and St Stephen's Day, as `MM-DD`. */
const FIXED_HOLIDAYS = ['01-01', '01-02', '08-01', '12-25', '12-26'];
/** Good Friday, Easter Monday, Ascension and Whit Monday, in days from Easter Sunday. */
const EASTER_HOLIDAY_OFFSETS = [-2, 1, 39, 50];

/** Gauss's Easter formula with Lichtenberg's correction, for the Gregorian calendar. */
function calculateEasterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const lunarCycleIndex = year % 19;
  const fullMoonSeed = (19 * lunarCycleIndex + lunarShift) % 30;
  const fullMoonCorrection = Math.floor((fullMoonSeed + Math.floor(lunarCycleIndex / 11)) / 29);
  const fullMoonMarchDay = 21 + fullMoonSeed - fullMoonCorrection;
  const firstSundayMarchDay = 7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const easterMarchDay = fullMoonMarchDay + 7 - ((fullMoonMarchDay - firstSundayMarchDay) % 7);
  return addDaysToDate(`${year}-03-01`, easterMarchDay - 1);
}

export function isWorkingDay(date: IsoDate): boolean {
  if (isWeekend(parseISO(date)) || FIXED_HOLIDAYS.includes(date.slice(5))) return false;
  const easterSunday = calculateEasterSunday(Number(date.slice(0, 4)));
  return !EASTER_HOLIDAY_OFFSETS.includes(countDays(easterSunday, date));
}

/** Moves by `dayCount` working days, backwards if negative. `date` itself is never counted. */
export function addWorkingDays(date: IsoDate, dayCount: number): IsoDate {
  let result = date;
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    result = addDaysToDate(result, Math.sign(dayCount));
    if (isWorkingDay(result)) remainingCount -= 1;
  }
  return result;
}
