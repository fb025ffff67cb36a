import * as v from 'valibot';
import { createFakeId } from '../provider/createFakeId';
import type { OperationHandler, Reply } from '../provider/createOperationFactory';
import type { AccessOperations } from './createAccessOperations';
import type { PingenOrganisation } from './createPingenOrganisation';
import { statusGroups, toEventResource, toLetterResource, type FakeLetter } from './FakeLetter';
import { inspectPdf, type Inspection } from './inspectPdf';
import { createPingenError, createRequestSchema, sendRequestSchema } from './pingenSchemas';

const conflictReply = createPingenError(409, 'conflict_state');

function createValidationError(pointer: string | null): Reply {
  return createPingenError(422, 'validation_failed', pointer);
}

function rejectAddress(inspection: Inspection): Inspection {
  return { ...inspection, status: 'action_required', issue: 'address_empty' };
}

export function createLetterOperations(
  organisation: PingenOrganisation,
  access: AccessOperations,
  getNow: () => Date,
) {
  const { letters, behaviour, setStatus, findLetter } = organisation;

  function withLetter(
    handleLetter: (letter: FakeLetter, body: unknown) => Reply,
  ): OperationHandler {
    return async ({ params, body }) => {
      const letter = await findLetter(params.id);
      return letter ? handleLetter(letter, body) : createPingenError(404, 'not_found');
    };
  }

  return {
    createLetter({ body }) {
      const result = v.safeParse(createRequestSchema, body);
      if (!result.success) return createValidationError(v.getDotPath(result.issues[0]));
      const { attributes } = result.output.data;
      const pdf = access.findUploadedFile(attributes.file_url, attributes.file_url_signature);
      if (!pdf) return createValidationError('data.attributes.file_url');

      const inspection = inspectPdf(pdf, attributes.address_position);
      const letter: FakeLetter = {
        id: createFakeId('letter'),
        fileName: attributes.file_original_name,
        pdf,
        status: 'validating',
        pendingInspection: behaviour.isAddressRejected
          ? inspection.then(rejectAddress)
          : inspection,
        inspection: null,
        deliveryProduct: null,
        metaData: null,
        trackingNumber: null,
        submittedAt: null,
        updatedAt: getNow(),
        events: [],
      };
      letters.set(letter.id, letter);
      return { status: 201, body: { data: toLetterResource(letter) } };
    },

    listLetters({ query }) {
      const searchText = typeof query.q === 'string' ? query.q : '';
      const data = [...letters.values()]
        .filter(({ fileName, status }) => status !== 'deleted' && fileName.includes(searchText))
        .map(toLetterResource);
      return { status: 200, body: { data } };
    },

    getLetter: withLetter((letter) => ({ status: 200, body: { data: toLetterResource(letter) } })),

    listEvents: withLetter(({ events }) => ({
      status: 200,
      body: { data: events.map((event) => toEventResource(event, 'letters_events')) },
    })),

    sendLetter: withLetter((letter, body) => {
      const result = v.safeParse(sendRequestSchema, body);
      if (!result.success) return createValidationError(v.getDotPath(result.issues[0]));
      if (letter.status !== 'valid') return conflictReply;
      if (behaviour.isSendRefused) return createValidationError('data.attributes.meta_data');

      const { attributes } = result.output.data;
      letter.deliveryProduct = attributes.delivery_product;
      letter.metaData = attributes.meta_data ?? null;
      letter.submittedAt = getNow();
      if (behaviour.isOutOfCredit) setStatus(letter, 'awaiting_credits', 'waiting_for_funds');
      else setStatus(letter, 'submitted', 'submitted');
      return { status: 200, body: { data: toLetterResource(letter) } };
    }),

    cancelLetter: withLetter((letter) => {
      if (!statusGroups.cancellable.includes(letter.status)) return conflictReply;
      setStatus(letter, 'cancelling', 'cancellation_requested');
      if (!behaviour.isCancellationPaused) setStatus(letter, 'cancelled', 'cancellation_completed');
      return { status: 202 };
    }),

    deleteLetter: withLetter((letter) => {
      if (!statusGroups.deletable.includes(letter.status)) return conflictReply;
      letter.status = 'deleted';
      return { status: 204 };
    }),
  } satisfies Record<string, OperationHandler>;
}
