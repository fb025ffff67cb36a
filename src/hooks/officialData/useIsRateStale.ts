import { useSyncExternalStore } from 'react';
import { isRateStale } from '../../utils/officialData/publicationSchedule';
import { useServices } from '../app/useServices';
import { useOfficialData } from './useOfficialData';

/** True while the phone lacks a row that BWO was due to publish: the rate may have changed. */
export function useIsRateStale(): boolean {
  const { clock } = useServices();
  const { rateHistory } = useOfficialData();
  return useSyncExternalStore(clock.addChangeListener, () =>
    isRateStale(rateHistory, clock.getNow()),
  );
}
