import type { NamedAddress } from '../address/addressSchema';
import type { Signature } from '../case/signatureSchema';
import type { Language } from '../language';
import type { LetterKind } from '../prices';

export interface CalculationRow {
  label: string;
  /** The inputs of `value`, or the empty string. */
  detail: string;
  value: string;
  isTotal: boolean;
}

export interface PartyRow {
  label: string;
  lines: string[];
}

export type LetterBlock =
  | { kind: 'paragraph'; text: string; isEmphasized?: boolean }
  | { kind: 'heading'; text: string }
  | { kind: 'numberedList'; items: string[] }
  | { kind: 'calculation'; rows: CalculationRow[] }
  | { kind: 'parties'; rows: PartyRow[] };

export interface Signer {
  name: string;
  /** Null leaves the line blank for a signature in ink. */
  signature: Signature | null;
}

/** A file in the case's directory that follows the letter on a captioned sheet. */
export type Attachment = { caption: string; fileName: string } & (
  { kind: 'letter' } | { kind: 'photo'; rotationDegrees: number }
);

export interface Enclosures {
  heading: string;
  titles: string[];
  attachments: Attachment[];
  /** How often the letter and its attachments repeat in the PDF. */
  setCount: number;
}

/** Everything that a letter prints. It is plain JSON and fully determines the PDF. */
export interface LetterContent {
  kind: LetterKind;
  language: Language;
  senderAddress: NamedAddress;
  recipientAddress: NamedAddress;
  senderLines: string[];
  dateLine: string;
  mailClass: string;
  subject: string;
  referenceLines: string[];
  /** The body, page by page. Pages are explicit because iOS gives an overflow page no margin. */
  pages: LetterBlock[][];
  closing: string;
  signers: Signer[];
  enclosures: Enclosures | null;
}
