import type { Order } from '../../utils/api/orderSchema';
import { applyOrder } from '../../utils/orders/letterVersions';
import type { AppServices } from '../createAppServices';

/** Stores the server's state of an order, and deletes the PDFs of the versions that it obsoletes. */
export async function storeOrder(
  { caseStore, caseFiles }: AppServices,
  caseId: string,
  order: Order,
): Promise<Order> {
  const previousLetters = caseStore.findCase(caseId)?.letters ?? [];
  const updatedCase = await caseStore.updateCase(caseId, (rentCase) => applyOrder(rentCase, order));
  const keptFileNames = updatedCase?.letters.map((letter) => letter.pdfFileName) ?? [];
  for (const { pdfFileName } of previousLetters) {
    if (!keptFileNames.includes(pdfFileName)) await caseFiles.deleteFile(caseId, pdfFileName);
  }
  return order;
}
