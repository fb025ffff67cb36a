import { getLatestRate } from '../../utils/officialData/rateHistory';
import { useSettings } from '../app/useSettings';
import { useOfficialData } from '../officialData/useOfficialData';
import { useHasInstallationSyncFailed } from './useInstallationSync';
import { useNotificationPermission } from './useNotificationPermission';

/** `blocked` lacks the permission, and `pending` has not reached the server. */
type RateAlertStatus = 'off' | 'active' | 'blocked' | 'pending';

export function useRateAlert() {
  const { settings, updateSettings } = useSettings();
  const { rateHistory } = useOfficialData();
  const { permission, requestPermission } = useNotificationPermission();
  const hasSyncFailed = useHasInstallationSyncFailed();

  function getStatus(): RateAlertStatus {
    if (!settings.isRateAlertEnabled) return 'off';
    if (permission && permission !== 'granted') return 'blocked';
    return hasSyncFailed ? 'pending' : 'active';
  }

  async function setRateAlertEnabled(isRateAlertEnabled: boolean) {
    const rateAlertValidSince = isRateAlertEnabled ? getLatestRate(rateHistory).validSince : null;
    const isSaved = await updateSettings({ isRateAlertEnabled, rateAlertValidSince });
    if (isSaved && isRateAlertEnabled) await requestPermission();
  }

  return { status: getStatus(), setRateAlertEnabled };
}
