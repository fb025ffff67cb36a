import { assembleBundle } from '../../utils/letters/rendering/assembleBundle';
import type { LetterContent } from '../../utils/letters/LetterContent';
import {
  renderCaptionsHtml,
  renderLetterHtml,
} from '../../utils/letters/rendering/renderLetterHtml';
import type { CaseFiles } from '../storage/createCaseFiles';
import type { PdfRenderer } from './PdfRenderer';

/** Renders a letter, with its attachments and copies if it has any. Rejects if a file is missing. */
export async function renderLetterPdf(
  { pdfRenderer, caseFiles }: { pdfRenderer: PdfRenderer; caseFiles: Pick<CaseFiles, 'readFile'> },
  caseId: string,
  content: LetterContent,
): Promise<Uint8Array> {
  const letterPdf = await pdfRenderer.renderPdf(renderLetterHtml(content));
  if (!content.enclosures) return letterPdf;
  return assembleBundle({
    letterPdf,
    captionsPdf: await pdfRenderer.renderPdf(renderCaptionsHtml(content)),
    enclosures: content.enclosures,
    readFile: (fileName) => caseFiles.readFile(caseId, fileName),
  });
}
