import { ApiError } from '../../utils/api/ApiError';
import { MAX_PDF_BYTE_COUNT } from '../../utils/api/endpoints';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Letter } from '../../utils/case/letterSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { buildCaseLetter } from '../../utils/letters/buildCaseLetter';
import type { LetterContent } from '../../utils/letters/LetterContent';
import type { LetterKind } from '../../utils/prices';
import type { AppServices } from '../createAppServices';

export interface FrozenLetter {
  letter: Letter;
  pdfBytes: Uint8Array;
}

interface FreezeOptions {
  rentCase: RentCase;
  letterId: string;
  kind: LetterKind;
  isRegistered: boolean;
  letterDate: IsoDate;
  renderPdf: (content: LetterContent) => Promise<Uint8Array>;
}

/** Returns the newest version if it has this content and can still be paid, so a retry repeats it. */
async function findReusableVersion(
  { caseFiles }: AppServices,
  { rentCase, letterId, isRegistered }: FreezeOptions,
  contentDigest: string,
): Promise<FrozenLetter | null> {
  const letter = rentCase.letters.filter((version) => version.letterId === letterId).at(-1);
  const isSame = letter?.contentDigest === contentDigest && letter.isRegistered === isRegistered;
  if (!isSame || letter.order?.paymentStatus === 'failed') return null;
  // Without its file a version cannot be repeated byte for byte, so a new one replaces it.
  const pdfBytes = await caseFiles.readFile(rentCase.id, letter.pdfFileName).catch(() => null);
  return pdfBytes && { letter, pdfBytes };
}

/** Stores the letter's PDF and idempotency key. No payment may start before this has succeeded. */
export async function freezeLetter(
  services: AppServices,
  options: FreezeOptions,
): Promise<FrozenLetter> {
  const { caseFiles, caseStore, cryptography } = services;
  const { rentCase, letterId, kind, isRegistered, letterDate } = options;
  const content = buildCaseLetter({ rentCase, kind, letterDate, isRegistered });
  const contentDigest = await cryptography.calculateDigest(JSON.stringify(content));
  const reusableVersion = await findReusableVersion(services, options, contentDigest);
  if (reusableVersion) return reusableVersion;

  const pdfBytes = await options.renderPdf(content);
  if (pdfBytes.length > MAX_PDF_BYTE_COUNT) {
    throw new ApiError('pdfTooLarge', `byteCount=${pdfBytes.length} exceeds ${MAX_PDF_BYTE_COUNT}`);
  }
  const idempotencyKey = cryptography.createUuid();
  const letter: Letter = {
    letterId,
    idempotencyKey,
    kind,
    letterDate,
    isRegistered,
    contentDigest,
    pdfFileName: `${idempotencyKey}.pdf`,
    recipientAddress: content.recipientAddress,
    senderAddress: content.senderAddress,
    signedTerms: kind === 'request' ? rentCase.signedTerms : null,
    order: null,
  };
  await caseFiles.writeFile(rentCase.id, letter.pdfFileName, pdfBytes);
  const updatedCase = await caseStore.updateCase(rentCase.id, (storedCase) => ({
    ...storedCase,
    letters: [...storedCase.letters, letter],
  }));
  if (!updatedCase) throw new Error(`caseId=${rentCase.id} was deleted during Pay & Send`);
  return { letter, pdfBytes };
}
