import type { AppServices } from '../../../src/services/createAppServices';
import { renderLetterPdf } from '../../../src/services/documents/renderLetterPdf';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { buildCaseLetter } from '../../../src/utils/letters/buildCaseLetter';

/** Renders and stores the PDF of each letter of `rentCase`, as Pay & Send would have done. */
export async function storeLetterPdfs(services: AppServices, rentCase: RentCase): Promise<void> {
  for (const { kind, letterDate, isRegistered, signedTerms, pdfFileName } of rentCase.letters) {
    const content = buildCaseLetter({
      rentCase: { ...rentCase, signedTerms: signedTerms ?? rentCase.signedTerms },
      kind,
      letterDate,
      isRegistered,
    });
    const pdf = await renderLetterPdf(services, rentCase.id, content);
    await services.caseFiles.writeFile(rentCase.id, pdfFileName, pdf);
  }
}
