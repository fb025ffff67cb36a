import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import { getClaimBasis, type ClaimBasis } from '../../utils/claim/calculateCaseClaim';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';

export function useClaimBasis({ selfSentRequest }: RentCase): ClaimBasis {
  const officialData = useOfficialData();
  const today = useToday();
  return useMemo(
    () => getClaimBasis(selfSentRequest, officialData, today),
    [selfSentRequest, officialData, today],
  );
}
