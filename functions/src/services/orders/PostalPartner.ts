import type { NamedAddress } from '../../../../src/utils/address/addressSchema';
import type { FailureReason, ReturnReason } from '../../../../src/utils/api/orderSchema';
import type { IsoDate } from '../../../../src/utils/dates/isoDate';

export type PartnerLetterState =
  | 'validating'
  | 'valid'
  /** Failed validation. It can still be corrected and sent from the partner's dashboard. */
  | 'refused'
  | 'inProduction'
  /** Waiting for credit. A top-up sends it. */
  | 'onHold'
  | 'cancelling'
  /** Cancelled or unprintable: it can never go out. */
  | 'terminated'
  | 'handedOver'
  | 'delivered'
  | 'returned'
  | 'deleted'
  | 'unknown';

export interface PartnerLetter {
  state: PartnerLetterState;
  /** The partner's own status, for logs. */
  rawStatus: string;
  canCancel: boolean;
  canDelete: boolean;
  pageCount: number | null;
  refusalReason: FailureReason | null;
  returnReason: ReturnReason | null;
  trackingNumber: string | null;
  sentDate: IsoDate | null;
  deliveredDate: IsoDate | null;
  returnedDate: IsoDate | null;
}

export interface Envelope {
  recipientAddress: NamedAddress;
  senderAddress: NamedAddress;
}

/** The print and mail service. A failed call rejects with a `ProviderError`. */
export interface PostalPartner {
  /** Uploads an unsent draft and returns its id. */
  createDraft(draft: {
    pdf: Buffer<ArrayBuffer>;
    fileName: string;
    idempotencyKey: string;
  }): Promise<string>;
  findLetterIds(fileName: string): Promise<string[]>;
  getLetter(letterId: string): Promise<PartnerLetter>;
  /** An `envelope` selects registered mail, null selects priority mail. */
  sendLetter(request: {
    letterId: string;
    envelope: Envelope | null;
    idempotencyKey: string;
  }): Promise<'accepted' | 'refused'>;
  /** Asynchronous and refusable: read the letter for the outcome. */
  cancelLetter(letterId: string): Promise<void>;
  /** Returns false if the letter's state forbids deletion. */
  deleteLetter(letterId: string): Promise<boolean>;
  /** Returns null if `signature` does not match `rawBody`. */
  parseWebhook(rawBody: Buffer, signature: string): { letterId: string | null } | null;
}
