import { useUnreadableCaseIds } from '../app/useCases';
import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';

export function useDeleteUnreadableCases(): () => Promise<boolean> {
  const { caseStore } = useServices();
  const caseIds = useUnreadableCaseIds();
  const reportWrite = useReportedWrite();
  return () => reportWrite(Promise.all(caseIds.map((caseId) => caseStore.deleteCase(caseId))));
}
