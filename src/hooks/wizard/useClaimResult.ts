import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Lease } from '../../utils/case/leaseSchema';
import { calculateClaim } from '../../utils/claim/calculateClaim';
import { useUpdateCase } from '../app/useUpdateCase';
import { useClaimBasis } from './useClaimBasis';

export function useClaimResult(rentCase: RentCase, lease: Lease) {
  const basis = useClaimBasis(rentCase);
  const updateCase = useUpdateCase(rentCase.id);
  const result = useMemo(() => calculateClaim({ lease, ...basis }), [lease, basis]);

  /** Resolves to success. */
  function changeLease(changes: Partial<Lease>): Promise<boolean> {
    return updateCase((storedCase) => ({
      ...storedCase,
      lease: { ...(storedCase.lease ?? lease), ...changes },
    }));
  }

  return { basis, result, changeLease };
}
