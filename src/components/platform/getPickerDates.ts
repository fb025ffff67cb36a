import { parseISO } from 'date-fns/parseISO';
import { getEarlierDate, getLaterDate } from '../../utils/dates/isoDate';
import type { DatePickerProps } from './PlatformViews';

/**
 * Converts the props to the device-local dates that the native pickers take. The start date is
 * clamped, because iOS shows a clamped date without reporting it. A maximum below the minimum,
 * which a wrong device clock can cause, is raised, because the picker throws on it.
 */
export function getPickerDates({ value, initialDate, minimumDate, maximumDate }: DatePickerProps) {
  const lastDate = maximumDate && getLaterDate(maximumDate, minimumDate ?? maximumDate);
  let startDate = value ?? initialDate;
  if (minimumDate) startDate = getLaterDate(startDate, minimumDate);
  if (lastDate) startDate = getEarlierDate(startDate, lastDate);
  return {
    startDate: parseISO(startDate),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: lastDate ? parseISO(lastDate) : undefined,
  };
}
