import { useEffect, useEffectEvent } from 'react';
import { useOnResume } from '../app/useOnResume';
import { useIsRateStale } from './useIsRateStale';
import { useRefreshOfficialData } from './useOfficialData';

/** Refreshes the official data on launch, on resume, and when the rate becomes stale. */
export function useOfficialDataSync(): void {
  const refreshOfficialData = useRefreshOfficialData();
  const isRateStale = useIsRateStale();
  // After a failure the last figures stay in use, and the screens show their date.
  const refreshSilently = () => void refreshOfficialData().catch(() => {});
  const handleRefreshDue = useEffectEvent(refreshSilently);

  useOnResume(refreshSilently);
  useEffect(() => handleRefreshDue(), []);
  useEffect(() => {
    if (isRateStale) handleRefreshDue();
  }, [isRateStale]);
}
