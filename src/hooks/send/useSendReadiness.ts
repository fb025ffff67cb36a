import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { getSendReadiness, type SendReadiness } from '../../utils/orders/sendReadiness';
import type { LetterKind } from '../../utils/prices';
import { useOfficialData } from '../officialData/useOfficialData';

export function useSendReadiness(
  rentCase: RentCase,
  kind: LetterKind,
  today: IsoDate,
): SendReadiness {
  const officialData = useOfficialData();
  return useMemo(
    () => getSendReadiness(rentCase, kind, officialData, today),
    [kind, officialData, rentCase, today],
  );
}
