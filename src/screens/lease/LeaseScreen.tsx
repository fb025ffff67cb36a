import { useLazyCase } from '../../hooks/wizard/useLazyCase';
import type { ScreenProps } from '../../navigation/Stack';
import { useExitOncePaid } from '../../navigation/useExitOncePaid';
import { LeaseForm } from './LeaseForm';

export function LeaseScreen({ route, navigation }: ScreenProps<'Lease'>) {
  const { rentCase, ensureStored } = useLazyCase(route.params.caseId);
  useExitOncePaid(rentCase);
  const { lease } = rentCase;
  // The result can confirm another rate while this screen stays mounted beneath it.
  const confirmedRate = lease?.isBaseRateConfirmed ? lease.baseRateBasisPoints : null;
  return (
    <LeaseForm
      key={`${rentCase.id}-${confirmedRate}`}
      rentCase={rentCase}
      ensureStored={ensureStored}
      onOpenHelp={() => navigation.navigate('LeaseHelp')}
    />
  );
}
