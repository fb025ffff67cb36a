import type { AppServices } from '../createAppServices';

/** Deletes case directories without a record, which an iOS restore or an interrupted deletion leaves. */
export async function deleteOrphanedFiles({ caseFiles, caseStore }: AppServices): Promise<void> {
  const directoryCaseIds = await caseFiles.listCaseIds();
  const { cases, unreadableCaseIds } = caseStore.state.getState();
  const storedCaseIds = new Set([...cases.map(({ id }) => id), ...unreadableCaseIds]);
  for (const caseId of directoryCaseIds) {
    if (!storedCaseIds.has(caseId)) await caseFiles.deleteCaseFiles(caseId);
  }
}
