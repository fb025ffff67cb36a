import { useSyncExternalStore } from 'react';
import type { IsoDate } from '../../utils/dates/isoDate';
import { getZurichDate } from '../../utils/dates/zurichTime';
import { useServices } from './useServices';

/** Returns today's date in Zurich, where all deadlines run, and re-renders when it changes. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.addChangeListener, () => getZurichDate(clock.getNow()));
}
