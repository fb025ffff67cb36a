import { useCallback } from 'react';
import type { CaseUpdater } from '../../services/storage/createCaseStore';
import { useReportedWrite } from './useReportedWrite';
import { useServices } from './useServices';

/** Returns a function that stores a change. After a failed write it tells the user and resolves to false. */
export function useUpdateCase(caseId: string): (updater: CaseUpdater) => Promise<boolean> {
  const { caseStore } = useServices();
  const reportWrite = useReportedWrite();
  return useCallback(
    (updater) => reportWrite(caseStore.updateCase(caseId, updater)),
    [caseStore, caseId, reportWrite],
  );
}
