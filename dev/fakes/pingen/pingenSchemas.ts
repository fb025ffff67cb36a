import * as v from 'valibot';
import type { Reply } from '../provider/createOperationFactory';

function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.minCodePoints(1), v.maxCodePoints(maxLength));
}

const metaAddressSchema = v.pipe(
  v.strictObject({
    name: createTextSchema(45),
    street: v.optional(createTextSchema(40)),
    pobox: v.optional(createTextSchema(45)),
    number: v.optional(createTextSchema(10)),
    zip: createTextSchema(8),
    city: createTextSchema(25),
    country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  }),
  v.check(({ street, pobox }) => Boolean(street) !== Boolean(pobox)),
);

export const createRequestSchema = v.object({
  data: v.object({
    type: v.literal('letters'),
    attributes: v.strictObject({
      file_original_name: createTextSchema(255),
      file_url: createTextSchema(1000),
      file_url_signature: createTextSchema(60),
      address_position: v.optional(v.picklist(['left', 'right']), 'left'),
      // The fake does not submit automatically, so it refuses `true` instead of ignoring it.
      auto_send: v.literal(false),
    }),
  }),
});

export const sendRequestSchema = v.object({
  data: v.object({
    id: v.string(),
    type: v.literal('letters'),
    attributes: v.pipe(
      v.strictObject({
        delivery_product: v.picklist(['fast', 'registered']),
        print_mode: v.picklist(['simplex', 'duplex']),
        print_spectrum: v.picklist(['color', 'grayscale']),
        meta_data: v.optional(
          v.strictObject({ recipient: metaAddressSchema, sender: metaAddressSchema }),
        ),
      }),
      v.check((input) => input.delivery_product !== 'registered' || Boolean(input.meta_data)),
    ),
  }),
});

export function createPingenError(status: number, code: string, pointer?: string | null): Reply {
  const error = { code, title: `Fake Pingen: ${code}`, source: { pointer, parameter: null } };
  return { status, body: { errors: [error] } };
}
