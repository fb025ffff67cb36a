import type { Inspection } from './inspectPdf';

export interface LetterEvent {
  id: string;
  code: string;
  data: string[];
  emittedAt: Date;
}

export interface FakeLetter {
  id: string;
  fileName: string;
  pdf: Buffer;
  /** Pingen's status, or `deleted` for a letter that the API no longer returns. */
  status: string;
  pendingInspection: Promise<Inspection>;
  inspection: Inspection | null;
  deliveryProduct: 'fast' | 'registered' | null;
  metaData: object | null;
  trackingNumber: string | null;
  submittedAt: Date | null;
  updatedAt: Date;
  events: LetterEvent[];
}

export const statusGroups = {
  draft: ['validating', 'valid', 'action_required', 'invalid'],
  deletable: ['valid', 'action_required', 'invalid', 'awaiting_credits'],
  cancellable: ['submitted', 'accepted', 'processing', 'awaiting_credits'],
  inProduction: ['submitted', 'accepted', 'processing', 'printing', 'cancelling'],
  mailed: ['sent', 'delivered', 'undeliverable'],
  neverMailed: ['cancelled', 'unprintable', 'deleted'],
};

const carrierProducts = { fast: 'postag_a', registered: 'postag_registered' };

/** Pingen writes the offset without a colon. */
export function formatTimestamp(instant: Date): string {
  return `${new Date(instant.getTime() + 3_600_000).toISOString().slice(0, 19)}+0100`;
}

export function toLetterResource(letter: FakeLetter) {
  const getAbility = (statuses: string[]) => (statuses.includes(letter.status) ? 'ok' : 'state');
  const abilities = {
    submit: getAbility(['valid']),
    cancel: getAbility(statusGroups.cancellable),
    delete: getAbility(statusGroups.deletable),
  };
  const attributes = {
    status: letter.status,
    file_original_name: letter.fileName,
    file_pages: letter.inspection?.pageCount,
    address: letter.inspection?.address,
    country: letter.inspection?.address ? 'CH' : null,
    delivery_product: letter.deliveryProduct && carrierProducts[letter.deliveryProduct],
    tracking_number: letter.trackingNumber,
    submitted_at: letter.submittedAt && formatTimestamp(letter.submittedAt),
    updated_at: formatTimestamp(letter.updatedAt),
  };
  return { id: letter.id, type: 'letters', attributes, meta: { abilities: { self: abilities } } };
}

export function toEventResource({ id, code, data, emittedAt }: LetterEvent, type: string) {
  const attributes = { code, name: code, data, emitted_at: formatTimestamp(emittedAt) };
  return { id, type, attributes };
}
