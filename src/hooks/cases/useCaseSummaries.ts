import { useMemo } from 'react';
import type { RentCase } from '../../utils/case/caseSchema';
import { summarizeCase, summarizeCases, type CaseSummary } from '../../utils/progress/caseSummary';
import { compareUrgency } from '../../utils/progress/urgency';
import { useCases } from '../app/useCases';
import { useToday } from '../app/useToday';
import { useOfficialData } from '../officialData/useOfficialData';

/** Returns the summaries of `cases`, most urgent first. */
export function useCaseSummaries(cases: RentCase[]): CaseSummary[] {
  const officialData = useOfficialData();
  const today = useToday();
  return useMemo(
    () => summarizeCases(cases, officialData, today).sort(compareUrgency),
    [cases, officialData, today],
  );
}

export function useCaseSummary(rentCase: RentCase): CaseSummary {
  const officialData = useOfficialData();
  const today = useToday();
  const hasSuccessor = useCases().some(({ previousCaseId }) => previousCaseId === rentCase.id);
  return summarizeCase(rentCase, { officialData, today, hasSuccessor });
}
