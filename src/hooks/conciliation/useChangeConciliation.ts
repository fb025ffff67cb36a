import type { Conciliation } from '../../utils/case/conciliationSchema';
import { changeConciliation } from '../../utils/conciliation/changeConciliation';
import { useUpdateCase } from '../app/useUpdateCase';

/** Returns a function that stores `changes` and resolves to success. */
export function useChangeConciliation(caseId: string) {
  const updateCase = useUpdateCase(caseId);
  return (changes: Partial<Conciliation>) =>
    updateCase((rentCase) => changeConciliation(rentCase, changes));
}
