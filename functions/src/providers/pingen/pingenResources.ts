import * as v from 'valibot';

export const letterSchema = v.object({
  id: v.string(),
  attributes: v.object({
    status: v.string(),
    file_original_name: v.nullish(v.string(), null),
    file_pages: v.nullish(v.number(), null),
    country: v.nullish(v.string(), null),
    tracking_number: v.nullish(v.string(), null),
    submitted_at: v.nullish(v.string(), null),
    updated_at: v.nullish(v.string(), null),
  }),
  meta: v.nullish(
    v.object({ abilities: v.object({ self: v.record(v.string(), v.unknown()) }) }),
    null,
  ),
});
export type PingenLetter = v.InferOutput<typeof letterSchema>;

export const eventSchema = v.object({
  attributes: v.object({
    code: v.string(),
    name: v.nullish(v.string(), ''),
    data: v.nullish(v.array(v.unknown()), []),
    emitted_at: v.nullish(v.string(), null),
  }),
});
export type PingenEvent = v.InferOutput<typeof eventSchema>;

const relationshipSchema = v.nullish(v.object({ data: v.nullish(v.object({ id: v.string() })) }));

export const webhookSchema = v.object({
  data: v.object({
    // `letter` is the name that `deliverable` had before July 2026.
    relationships: v.nullish(
      v.object({ deliverable: relationshipSchema, letter: relationshipSchema }),
    ),
  }),
});
