import * as v from 'valibot';
import { namedAddressSchema } from '../address/addressSchema';
import { isoDateSchema } from '../dates/isoDate';
import { languages } from '../language';
import { cpiSeriesSchema, rateHistorySchema } from '../officialData/officialDataSchema';
import { letterKinds, type LetterKind } from '../prices';
import { orderSchema } from './orderSchema';
import { devicePushTokenSchema } from './pushSchema';

/** The postal partner's file size limit. */
export const MAX_PDF_BYTE_COUNT = 8_000_000;

/** The page count that each price covers. A conciliation bundle holds several sets. */
export const maxPageCounts: Record<LetterKind, number> = {
  request: 2,
  reminder: 2,
  docRequest: 2,
  conciliation: 80,
};

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{8,64}$/));
const emptySchema = v.object({});

/** Every call carries this random per-install secret as `installToken`, beside its own fields. */
export const installTokenSchema = v.pipe(v.string(), v.regex(/^[\w-]{32,128}$/));

/** The callable functions, with the schemas that the app and the server share. */
export const endpoints = {
  /** May return another, already paid order for `letterId`: compare `idempotencyKey`. */
  startPayment: {
    request: v.pipe(
      v.object({
        idempotencyKey: idSchema,
        letterId: idSchema,
        letterKind: v.picklist(letterKinds),
        isRegistered: v.boolean(),
        monthlySavingCents: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2_000_000)),
        /** The language of the payment page. */
        language: v.optional(v.picklist(languages), 'de'),
      }),
      v.check(
        ({ letterKind, isRegistered }) => letterKind !== 'conciliation' || isRegistered,
        'isRegistered must be true when letterKind is conciliation',
      ),
    ),
    response: orderSchema,
  },
  createMailing: {
    request: v.object({
      paymentId: idSchema,
      pdfBase64: v.pipe(v.string(), v.nonEmpty()),
      recipientAddress: namedAddressSchema,
      senderAddress: namedAddressSchema,
    }),
    response: orderSchema,
  },
  getPaymentStatus: { request: v.object({ paymentId: idSchema }), response: orderSchema },
  getMailingStatus: { request: v.object({ mailingId: idSchema }), response: orderSchema },
  /** Unpaid: expires the payment page and deletes the draft. Paid: cancels and refunds. */
  cancelMailing: { request: v.object({ mailingId: idSchema }), response: orderSchema },
  getCurrentRate: {
    request: emptySchema,
    response: v.object({
      rateBasisPoints: v.number(),
      publishedDate: isoDateSchema,
      checkedDate: isoDateSchema,
      history: rateHistorySchema,
    }),
  },
  getCpiSeries: { request: emptySchema, response: v.object({ series: cpiSeriesSchema }) },
  updateInstallation: {
    request: v.object({
      language: v.picklist(languages),
      isRateAlertEnabled: v.boolean(),
      pushToken: v.nullable(devicePushTokenSchema),
    }),
    response: emptySchema,
  },
  deleteInstallation: { request: emptySchema, response: emptySchema },
};

export type EndpointName = keyof typeof endpoints;
export type EndpointRequest<Name extends EndpointName> = v.InferOutput<
  (typeof endpoints)[Name]['request']
>;
export type EndpointResponse<Name extends EndpointName> = v.InferOutput<
  (typeof endpoints)[Name]['response']
>;
