import { parseISO } from 'date-fns/parseISO';
import type { FailureReason, ReturnReason } from '../../../../src/utils/api/orderSchema';
import { getZurichDate } from '../../../../src/utils/dates/zurichTime';
import type { PartnerLetter, PartnerLetterState } from '../../services/orders/PostalPartner';
import type { PingenEvent, PingenLetter } from './pingenResources';

/** Pingen publishes no complete list, so any other status maps to `unknown`. */
const letterStates: Record<string, PartnerLetterState> = {
  validating: 'validating',
  fixing: 'validating',
  valid: 'valid',
  action_required: 'refused',
  invalid: 'refused',
  submitted: 'inProduction',
  accepted: 'inProduction',
  inspection: 'inProduction',
  processing: 'inProduction',
  printing: 'inProduction',
  transferring: 'inProduction',
  awaiting_credits: 'onHold',
  cancelling: 'cancelling',
  cancelled: 'terminated',
  cancelled_expired: 'terminated',
  unprintable: 'terminated',
  rejected: 'terminated',
  expired: 'terminated',
  sent: 'handedOver',
  delivered: 'delivered',
  undeliverable: 'returned',
};
const mailedStates: PartnerLetterState[] = ['handedOver', 'delivered', 'returned'];

export const deletedLetter: PartnerLetter = {
  state: 'deleted',
  rawStatus: 'not_found',
  canCancel: false,
  canDelete: false,
  pageCount: null,
  refusalReason: null,
  returnReason: null,
  trackingNumber: null,
  sentDate: null,
  deliveredDate: null,
  returnedDate: null,
};

function getState({ attributes }: PingenLetter): PartnerLetterState {
  const state = letterStates[attributes.status] ?? 'unknown';
  // The prices cover Swiss postage only.
  const isForeign = Boolean(attributes.country) && attributes.country !== 'CH';
  return state === 'valid' && isForeign ? 'refused' : state;
}

/** Dates and reasons exist only on a letter's events. */
export function requiresEvents(letter: PingenLetter): boolean {
  const state = getState(letter);
  return state === 'refused' || mailedStates.includes(state);
}

// It is not documented whether a reason arrives as `code` or inside `data`.
function getEventText(events: PingenEvent[]): string {
  return events
    .flatMap(({ attributes }) => [attributes.code, attributes.name, ...attributes.data])
    .join(' ');
}

function getRefusalReason({ attributes }: PingenLetter, events: PingenEvent[]): FailureReason {
  const eventText = getEventText(events);
  if (eventText.includes('file_too_many_pages')) return 'tooManyPages';
  if (/address_|protected_stamp_area/.test(eventText)) return 'addressRejected';
  const isDocumentFault =
    attributes.status === 'invalid' || /protected_border_area|layout_/.test(eventText);
  return isDocumentFault ? 'documentRejected' : 'addressRejected';
}

// The reason is free text. Only unambiguous wording counts, as its legal effects differ.
function getReturnReason(events: PingenEvent[]): ReturnReason {
  const text = getEventText(events.filter(({ attributes }) => attributes.code === 'undeliverable'));
  if (/not[ _](collected|picked)|unclaimed|nicht abgeholt/i.test(text)) return 'notCollected';
  const wrongAddressPattern = /could not be determined|(recipient|addressee)[ _]unknown|\bmoved/i;
  return wrongAddressPattern.test(text) ? 'wrongAddress' : 'unknown';
}

export function toPartnerLetter(letter: PingenLetter, events: PingenEvent[]): PartnerLetter {
  const { attributes, meta } = letter;
  const state = getState(letter);

  function getEventDate(code: string, fallbackTimestamp: string | null) {
    const event = events.find((candidate) => candidate.attributes.code === code);
    const timestamp = event?.attributes.emitted_at ?? fallbackTimestamp;
    return timestamp ? getZurichDate(parseISO(timestamp)) : null;
  }

  const { submitted_at: submittedAt, updated_at: updatedAt } = attributes;
  return {
    state,
    rawStatus: attributes.status,
    canCancel: meta?.abilities.self.cancel === 'ok',
    canDelete: meta?.abilities.self.delete === 'ok',
    pageCount: attributes.file_pages,
    refusalReason: state === 'refused' ? getRefusalReason(letter, events) : null,
    returnReason: state === 'returned' ? getReturnReason(events) : null,
    trackingNumber: attributes.tracking_number || null,
    // Without the event, the submission date errs towards an earlier filing deadline.
    sentDate: mailedStates.includes(state)
      ? getEventDate('transferred_to_distributor', submittedAt ?? updatedAt)
      : null,
    deliveredDate: state === 'delivered' ? getEventDate('delivered', updatedAt) : null,
    returnedDate: state === 'returned' ? getEventDate('undeliverable', updatedAt) : null,
  };
}
