import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';

/** Returns a function that deletes a case with its files and their plaintext copies. */
export function useDeleteCase(): (caseId: string) => Promise<boolean> {
  const { caseStore, fileStore } = useServices();
  const reportWrite = useReportedWrite();
  return (caseId) =>
    reportWrite(caseStore.deleteCase(caseId).then(() => fileStore.deleteTemporaryFiles()));
}
