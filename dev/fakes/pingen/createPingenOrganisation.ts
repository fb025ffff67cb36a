import { createFakeId } from '../provider/createFakeId';
import { fakePingenCredentials } from './credentials';
import {
  formatTimestamp,
  statusGroups,
  toEventResource,
  toLetterResource,
  type FakeLetter,
} from './FakeLetter';

export interface PingenBehaviour {
  /** Validation refuses the address of every new letter. */
  isAddressRejected: boolean;
  /** Letters stay in `validating`. */
  isValidationPaused: boolean;
  /** Sent letters wait in `awaiting_credits`. */
  isOutOfCredit: boolean;
  /** Cancelled letters stay in `cancelling` until the event `cancelled` or `printing`. */
  isCancellationPaused: boolean;
  /** The send instruction fails with 422. */
  isSendRefused: boolean;
}

export const defaultBehaviour: PingenBehaviour = {
  isAddressRejected: false,
  isValidationPaused: false,
  isOutOfCredit: false,
  isCancellationPaused: false,
  isSendRefused: false,
};

interface Transition {
  fromStatuses: string[];
  status: string;
  code: string;
  webhookCategory?: string;
}

const { inProduction } = statusGroups;
const transitions = {
  creditAdded: { fromStatuses: ['awaiting_credits'], status: 'submitted', code: 'submitted' },
  printing: { fromStatuses: inProduction, status: 'printing', code: 'transferred_to_printcenter' },
  cancelled: { fromStatuses: ['cancelling'], status: 'cancelled', code: 'cancellation_completed' },
  failed: {
    fromStatuses: inProduction,
    status: 'unprintable',
    code: 'rejected_from_printcenter',
    webhookCategory: 'issues',
  },
  handedOver: {
    fromStatuses: inProduction,
    status: 'sent',
    code: 'transferred_to_distributor',
    webhookCategory: 'sent',
  },
  delivered: {
    fromStatuses: ['sent'],
    status: 'delivered',
    code: 'delivered',
    webhookCategory: 'delivered',
  },
  returned: {
    fromStatuses: ['sent'],
    status: 'undeliverable',
    code: 'undeliverable',
    webhookCategory: 'undeliverable',
  },
} satisfies Record<string, Transition>;

export type LetterEventName = keyof typeof transitions;

export function getPossibleEvents({ status }: FakeLetter): LetterEventName[] {
  const names = Object.keys(transitions) as LetterEventName[];
  return names.filter((name) => transitions[name].fromStatuses.includes(status));
}

/** The letters of the fake organisation, and the webhooks that their changes cause. */
export function createPingenOrganisation(
  getNow: () => Date,
  sendWebhook: (body: string) => Promise<void>,
) {
  const letters = new Map<string, FakeLetter>();
  const behaviour = { ...defaultBehaviour };

  function setStatus(letter: FakeLetter, status: string, code: string, data: string[] = []) {
    const event = { id: createFakeId('event'), code, data, emittedAt: getNow() };
    Object.assign(letter, { status, updatedAt: event.emittedAt });
    letter.events.unshift(event);
    return event;
  }

  /** Completes a pending validation first, so that one poll is enough to see its result. */
  async function findLetter(letterId = ''): Promise<FakeLetter | undefined> {
    const letter = letters.get(letterId);
    const inspection = await letter?.pendingInspection;
    if (letter?.status === 'validating' && inspection && !behaviour.isValidationPaused) {
      letter.inspection = inspection;
      const code = inspection.issue ? 'content_failed_inspection' : 'content_passed_inspection';
      setStatus(letter, inspection.status, code, inspection.issue ? [inspection.issue] : []);
    }
    return letter?.status === 'deleted' ? undefined : letter;
  }

  /** Throws if the letter's status does not allow `name`. `reason` explains a return. */
  async function emitLetterEvent(letterId: string, name: LetterEventName, reason?: string) {
    const letter = letters.get(letterId);
    if (!letter || !getPossibleEvents(letter).includes(name)) {
      throw new Error(`Event ${name} is impossible for a letter in status ${letter?.status}`);
    }
    const { status, code, webhookCategory }: Transition = transitions[name];
    const event = setStatus(letter, status, code, reason ? [reason] : []);
    if (name === 'handedOver' && letter.deliveryProduct === 'registered') {
      letter.trackingNumber = `TEST-${letter.id.slice(-8).toUpperCase()}`;
    }
    if (!webhookCategory) return;

    const data = {
      type: `webhook_${webhookCategory}`,
      id: createFakeId('webhook'),
      attributes: {
        url: 'https://example.test/postal',
        created_at: formatTimestamp(getNow()),
        reason,
      },
      relationships: {
        organisation: { data: { type: 'organisations', id: fakePingenCredentials.organisationId } },
        deliverable: { data: { type: 'letters', id: letter.id } },
        event: { data: { type: 'deliverables_events', id: event.id } },
      },
    };
    const included = [toLetterResource(letter), toEventResource(event, 'deliverables_events')];
    await sendWebhook(JSON.stringify({ data, included }).replaceAll('/', '\\/'));
  }

  return { letters, behaviour, setStatus, findLetter, emitLetterEvent };
}

export type PingenOrganisation = ReturnType<typeof createPingenOrganisation>;
