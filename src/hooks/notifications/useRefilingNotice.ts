import { useMemo } from 'react';
import { navigationRef } from '../../navigation/Stack';
import { getLatestRate } from '../../utils/officialData/rateHistory';
import {
  findRefilingOffers,
  hasRateDroppedAfter,
  type RefilingOffer,
} from '../../utils/rateAlert/findRefilingOffers';
import { useCases } from '../app/useCases';
import { useSettings } from '../app/useSettings';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';
import { useOpenWizard } from '../wizard/useOpenWizard';

/** Returns null unless there is a drop to announce. It rests on the stored rate, not on a push. */
export function useRefilingNotice() {
  const cases = useCases();
  const officialData = useOfficialData();
  const today = useToday();
  const { settings, updateSettings } = useSettings();
  const { startSuccessorCase } = useOpenWizard();
  const offers = useMemo(
    () => findRefilingOffers(cases, officialData, today),
    [cases, officialData, today],
  );

  const { rateBasisPoints, validSince } = getLatestRate(officialData.rateHistory);
  const isWatcherWithoutLease =
    settings.rateAlertValidSince !== null &&
    hasRateDroppedAfter(officialData.rateHistory, settings.rateAlertValidSince) &&
    cases.every(({ lease }) => lease === null);
  const isDismissed = settings.dismissedRateValidSince === validSince;
  if (isDismissed || (offers.length === 0 && !isWatcherWithoutLease)) return null;

  return {
    rateBasisPoints,
    offers,
    onOpenOffer({ rentCase, hasSentRequest }: RefilingOffer) {
      if (hasSentRequest) void startSuccessorCase(rentCase.id);
      else navigationRef.navigate('Lease', { caseId: rentCase.id });
    },
    onDismiss: () => void updateSettings({ dismissedRateValidSince: validSince }),
  };
}
