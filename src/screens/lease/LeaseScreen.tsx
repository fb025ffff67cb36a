import { useState } from 'react';
import { useLazyCase } from '../../hooks/wizard/useLazyCase';
import type { ScreenProps } from '../../navigation/Stack';
import { useExitOncePaid } from '../../navigation/useExitOncePaid';
import type { RentCase } from '../../utils/case/caseSchema';
import { LeaseForm } from './LeaseForm';

/** The result can confirm another rate while this screen is mounted, which restarts the form. */
function getFormKey({ id, lease }: RentCase): string {
  return lease?.isBaseRateConfirmed ? `${id}-${lease.baseRateBasisPoints}` : id;
}

export function LeaseScreen({ route }: ScreenProps<'Lease'>) {
  const { rentCase, ensureStored } = useLazyCase(route.params.caseId);
  useExitOncePaid(rentCase);
  // The form gets the case only as of its start, so that its own writes do not render it again.
  const [initialCase, setInitialCase] = useState(rentCase);
  if (getFormKey(initialCase) !== getFormKey(rentCase)) setInitialCase(rentCase);
  return (
    <LeaseForm key={getFormKey(initialCase)} rentCase={initialCase} ensureStored={ensureStored} />
  );
}
