import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import { getSendReadiness, type SendReadiness } from '../../utils/orders/sendReadiness';
import type { LetterKind } from '../../utils/prices';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';

export function useSendReadiness(rentCase: RentCase, kind: LetterKind): SendReadiness {
  const officialData = useOfficialData();
  const today = useToday();
  return useMemo(
    () => getSendReadiness(rentCase, kind, officialData, today),
    [kind, officialData, rentCase, today],
  );
}
