import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import { summarizeCase, summarizeCases, type CaseSummary } from '../../utils/progress/caseSummary';
import { compareUrgency } from '../../utils/progress/urgency';
import { useCases } from '../app/useCases';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';

/** Returns the cases that Home lists, most urgent first. */
export function useCaseSummaries(): CaseSummary[] {
  const cases = useCases();
  const officialData = useOfficialData();
  const today = useToday();
  return useMemo(
    () => summarizeCases(cases, officialData, today).sort(compareUrgency),
    [cases, officialData, today],
  );
}

export function useSuccessorCase({ id }: RentCase): RentCase | undefined {
  return useCases().find(({ previousCaseId }) => previousCaseId === id);
}

export function useCaseSummary(rentCase: RentCase): CaseSummary {
  const officialData = useOfficialData();
  const today = useToday();
  const hasSuccessor = useSuccessorCase(rentCase) !== undefined;
  return summarizeCase(rentCase, { officialData, today, hasSuccessor });
}
