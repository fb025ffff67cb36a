import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RentCase } from '../../utils/case/caseSchema';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CaseFiles } from './createCaseFiles';
import type { CaseRepository, StoredCases } from './createCaseRepository';

/** Receives the newest stored case. Returning the same object skips the write. */
export type CaseUpdater = (rentCase: RentCase) => RentCase;

/**
 * The cases in memory. Changes run one at a time and become visible only once they are stored,
 * so the screen never shows what a restart would lose. Every method rejects on a failed write.
 */
export interface CaseStore {
  state: StoreApi<StoredCases>;
  findCase(caseId: string): RentCase | undefined;
  loadCases(): Promise<void>;
  addCase(rentCase: RentCase): Promise<void>;
  /** Resolves to the updated case, or to undefined if it has been deleted. */
  updateCase(caseId: string, updater: CaseUpdater): Promise<RentCase | undefined>;
  /** Deletes the record, readable or not, and its files. */
  deleteCase(caseId: string): Promise<void>;
}

export function createCaseStore(repository: CaseRepository, caseFiles: CaseFiles): CaseStore {
  const state = createStore<StoredCases>(() => ({ cases: [], unreadableCaseIds: [] }));
  const enqueueTask = createSerialQueue();

  function findCase(caseId: string) {
    return state.getState().cases.find(({ id }) => id === caseId);
  }

  return {
    state,
    findCase,

    loadCases: () => enqueueTask(async () => state.setState(await repository.loadCases())),

    addCase: (rentCase) =>
      enqueueTask(async () => {
        await repository.saveCase(rentCase);
        state.setState(({ cases }) => ({ cases: [...cases, rentCase] }));
      }),

    updateCase: (caseId, updater) =>
      enqueueTask(async () => {
        const storedCase = findCase(caseId);
        if (!storedCase) return undefined;
        const updatedCase = updater(storedCase);
        if (updatedCase === storedCase) return storedCase;
        await repository.saveCase(updatedCase);
        state.setState(({ cases }) => ({
          cases: cases.map((rentCase) => (rentCase.id === caseId ? updatedCase : rentCase)),
        }));
        return updatedCase;
      }),

    deleteCase: (caseId) =>
      enqueueTask(async () => {
        await repository.deleteCase(caseId);
        state.setState(({ cases, unreadableCaseIds }) => ({
          cases: cases.filter(({ id }) => id !== caseId),
          unreadableCaseIds: unreadableCaseIds.filter((id) => id !== caseId),
        }));
        await caseFiles.deleteCaseFiles(caseId);
      }),
  };
}
