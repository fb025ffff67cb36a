import * as v from 'valibot';
import type { PostalPartner } from '../../services/orders/PostalPartner';
import { assertSuccess, parseResponse } from '../http/createHttpClient';
import { isHmacValid } from '../http/isHmacValid';
import { createMetaData } from './createMetaData';
import { createPingenClient, type PingenClientSettings } from './createPingenClient';
import { eventSchema, letterSchema, webhookSchema } from './pingenResources';
import { deletedLetter, requiresEvents, toPartnerLetter } from './toPartnerLetter';

const PAGE_LIMIT = '100';
const NOT_FOUND_STATUSES = [404, 410];
const VALIDATION_ERROR_STATUSES = [400, 422];
const WRONG_STATE_STATUS = 409;

interface PingenSettings extends PingenClientSettings {
  organisationId: string;
  webhookSigningKey: string;
}

const letterResponseSchema = v.object({ data: letterSchema });

export function createPingenPartner(settings: PingenSettings): PostalPartner {
  const { callPingen, uploadFile } = createPingenClient(settings);
  const lettersPath = `/organisations/${settings.organisationId}/deliveries/letters`;

  async function getEvents(letterId: string) {
    const query = new URLSearchParams({ 'page[limit]': PAGE_LIMIT }).toString();
    const response = await callPingen('GET', `${lettersPath}/${letterId}/events?${query}`);
    return parseResponse(response, v.object({ data: v.array(eventSchema) })).data;
  }

  return {
    async createDraft({ pdf, fileName, idempotencyKey }) {
      const attributes = {
        ...(await uploadFile(pdf)),
        file_original_name: fileName,
        address_position: 'left',
        auto_send: false,
      };
      const data = { type: 'letters', attributes };
      const response = await callPingen('POST', lettersPath, { data, idempotencyKey });
      return parseResponse(response, letterResponseSchema).data.id;
    },

    async findLetterIds(fileName) {
      const query = new URLSearchParams({ q: fileName, 'page[limit]': PAGE_LIMIT }).toString();
      const response = await callPingen('GET', `${lettersPath}?${query}`);
      // `q` is a full-text search, so it can return other letters too.
      return parseResponse(response, v.object({ data: v.array(letterSchema) }))
        .data.filter(({ attributes }) => attributes.file_original_name === fileName)
        .map(({ id }) => id);
    },

    async getLetter(letterId) {
      const response = await callPingen('GET', `${lettersPath}/${letterId}`);
      if (NOT_FOUND_STATUSES.includes(response.status)) return deletedLetter;
      const letter = parseResponse(response, letterResponseSchema).data;
      return toPartnerLetter(letter, requiresEvents(letter) ? await getEvents(letterId) : []);
    },

    async sendLetter({ letterId, envelope, idempotencyKey }) {
      const attributes = {
        delivery_product: envelope ? 'registered' : 'fast',
        print_mode: 'simplex',
        print_spectrum: 'grayscale',
        ...(envelope && { meta_data: createMetaData(envelope) }),
      };
      const data = { id: letterId, type: 'letters', attributes };
      const path = `${lettersPath}/${letterId}/send`;
      const response = await callPingen('PATCH', path, { data, idempotencyKey });
      if (VALIDATION_ERROR_STATUSES.includes(response.status)) return 'refused';
      assertSuccess(response);
      return 'accepted';
    },

    async cancelLetter(letterId) {
      const response = await callPingen('PATCH', `${lettersPath}/${letterId}/cancel`);
      if (response.status !== WRONG_STATE_STATUS) assertSuccess(response);
    },

    async deleteLetter(letterId) {
      const response = await callPingen('DELETE', `${lettersPath}/${letterId}`);
      if (response.status === WRONG_STATE_STATUS) return false;
      if (!NOT_FOUND_STATUSES.includes(response.status)) assertSuccess(response);
      return true;
    },

    parseWebhook(rawBody, signature) {
      if (!isHmacValid(rawBody, settings.webhookSigningKey, signature)) return null;
      const { relationships } = v.parse(webhookSchema, JSON.parse(rawBody.toString())).data;
      const relationship = relationships?.deliverable ?? relationships?.letter;
      return { letterId: relationship?.data?.id ?? null };
    },
  };
}
