import { useCallback, useMemo, useRef } from 'react';
import { createEmptyCase } from '../../utils/case/caseSchema';
import { useCase } from '../app/useCases';
import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';

/** Returns the stored case, or an empty one that exists only in memory until `ensureStored`. */
export function useLazyCase(caseId: string) {
  const { caseStore, clock } = useServices();
  const reportWrite = useReportedWrite();
  const storedCase = useCase(caseId);
  const emptyCase = useMemo(() => createEmptyCase(caseId, clock.getNow()), [caseId, clock]);
  const pendingWrite = useRef<Promise<boolean> | null>(null);

  const ensureStored = useCallback(async () => {
    if (caseStore.findCase(emptyCase.id)) return true;
    pendingWrite.current ??= reportWrite(caseStore.addCase(emptyCase)).finally(() => {
      pendingWrite.current = null;
    });
    return pendingWrite.current;
  }, [caseStore, emptyCase, reportWrite]);

  return { rentCase: storedCase ?? emptyCase, ensureStored };
}
