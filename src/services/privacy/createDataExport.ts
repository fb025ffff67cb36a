import { strToU8, zipSync, type Zippable } from 'fflate';
import { getExportDirectoryName, listExportEntries } from '../../utils/case/exportEntries';
import type { AppServices } from '../createAppServices';

interface DataExport {
  zipBytes: Uint8Array;
  /** Records and files that could not be read. They do not stop the export of the others. */
  skippedItemCount: number;
}

/** Zips one directory per case, oldest first, with its record as JSON, its PDFs and its photos. */
export async function createDataExport({ caseStore, caseFiles }: AppServices): Promise<DataExport> {
  const { cases, unreadableCaseIds } = caseStore.state.getState();
  const sortedCases = [...cases].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const zipEntries: Zippable = {};
  let skippedItemCount = unreadableCaseIds.length;

  for (const [index, rentCase] of sortedCases.entries()) {
    const directoryName = getExportDirectoryName(rentCase, index + 1);
    zipEntries[`${directoryName}/case.json`] = strToU8(JSON.stringify(rentCase, null, 2));
    for (const { storedName, exportedName } of listExportEntries(rentCase)) {
      try {
        const bytes = await caseFiles.readFile(rentCase.id, storedName);
        zipEntries[`${directoryName}/${exportedName}`] = bytes;
      } catch {
        skippedItemCount += 1;
      }
    }
  }

  // PDFs and JPEGs are compressed already, and deflating them would block the interface.
  return { zipBytes: zipSync(zipEntries, { level: 0 }), skippedItemCount };
}
