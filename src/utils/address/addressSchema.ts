import * as v from 'valibot';

/** Maximum character counts, shared by the forms and the server. */
export const addressLimits = {
  name: 120,
  careOf: 60,
  street: 60,
  houseNo: 10,
  poBox: 45,
  city: 40,
} as const;

function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

/** A Swiss address. An absent part is the empty string. `poBox` includes its word: `Postfach 12`. */
export const addressSchema = v.object({
  careOf: createTextSchema(addressLimits.careOf),
  street: createTextSchema(addressLimits.street),
  houseNo: createTextSchema(addressLimits.houseNo),
  poBox: createTextSchema(addressLimits.poBox),
  postcode: v.pipe(v.string(), v.regex(/^[1-9]\d{3}$/)),
  city: v.pipe(createTextSchema(addressLimits.city), v.nonEmpty()),
});
export type Address = v.InferOutput<typeof addressSchema>;

export const namedAddressSchema = v.object({
  name: v.pipe(createTextSchema(addressLimits.name), v.nonEmpty()),
  ...addressSchema.entries,
});
export type NamedAddress = v.InferOutput<typeof namedAddressSchema>;
