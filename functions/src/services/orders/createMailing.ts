import { createHash } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../../../../src/utils/api/ApiError';
import { MAX_PDF_BYTE_COUNT, type EndpointRequest } from '../../../../src/utils/api/endpoints';
import type { OrderContext } from './OrderContext';
import { DRAFT_SWEEP_DELAY_MS } from './orderLimits';
import type { Envelope } from './PostalPartner';
import { checkDailyQuota } from './record/dailyQuota';
import { getDraftFileName, getProviderKey } from './record/orderIds';
import { assertUnlocked, retryWhileLocked, runWithLock } from './record/orderLock';
import type { OrderChanges, OrderRecord } from './record/OrderRecord';
import { readOwnOrder, updateOrder, type OrderUpdate } from './record/orderStore';
import { requestUnpaidStop } from './record/orderTransitions';
import { evictExcessDrafts } from './steps/evictExcessDrafts';

interface Content {
  pdf: Buffer<ArrayBuffer>;
  envelope: Envelope;
  contentDigest: string;
}

function decodeContent(request: EndpointRequest<'createMailing'>): Content {
  const { pdfBase64, recipientAddress, senderAddress } = request;
  const byteCount = Buffer.byteLength(pdfBase64, 'base64');
  if (byteCount > MAX_PDF_BYTE_COUNT) {
    const message = `pdfBase64 holds ${byteCount} bytes, and the limit is ${MAX_PDF_BYTE_COUNT}`;
    throw new ApiError('pdfTooLarge', message);
  }
  const pdf = Buffer.from(pdfBase64, 'base64');
  if (pdf.toString('latin1', 0, 5) !== '%PDF-') {
    throw new ApiError('invalidRequest', 'pdfBase64 does not start with a PDF header');
  }
  const envelope = { recipientAddress, senderAddress };
  const hash = createHash('sha256').update(JSON.stringify(envelope)).update(pdf);
  return { pdf, envelope, contentDigest: hash.digest('hex') };
}

/** The partner checks the envelope of registered mail only when sending, after the payment. */
function isEnvelopeComplete({ recipientAddress, senderAddress }: Envelope): boolean {
  return [recipientAddress, senderAddress].every(({ name, street, poBox, city }) =>
    [name, poBox || street, city].every((part) => part.trim() !== ''),
  );
}

function needsUpload(order: OrderRecord, { contentDigest }: Content): boolean {
  if (order.contentDigest !== null && order.contentDigest !== contentDigest) {
    throw new ApiError('conflict', `Order ${order.paymentId} has another PDF or address`);
  }
  return order.paymentStatus === 'pending' && order.partnerLetterId === null;
}

async function claimUpload(
  context: OrderContext,
  transaction: Transaction,
  order: OrderRecord,
  content: Content,
): Promise<OrderChanges | null> {
  if (!needsUpload(order, content)) return null;
  // A retry is not counted, so a partner outage does not use up the tenant's quota.
  if (order.uploadCount === 0) {
    const countDraft = await checkDailyQuota(context, transaction, order.ownerId, 'draftCount');
    countDraft();
  }
  return {
    contentDigest: content.contentDigest,
    envelope: order.isRegistered ? content.envelope : null,
    uploadCount: order.uploadCount + 1,
    draftSweepAtMs: context.clock.getNow().getTime() + DRAFT_SWEEP_DELAY_MS,
  };
}

async function uploadDraft(
  context: OrderContext,
  order: OrderRecord,
  pdf: Buffer<ArrayBuffer>,
): Promise<OrderUpdate> {
  const { postalPartner } = context;
  const fileName = getDraftFileName(order);
  const isRetry = order.uploadCount > 1;
  const [lostLetterId] = isRetry ? await postalPartner.findLetterIds(fileName) : [];
  const idempotencyKey = getProviderKey(order, `draft${order.uploadCount}`);
  const [letterId] = await Promise.all([
    lostLetterId ?? postalPartner.createDraft({ pdf, fileName, idempotencyKey }),
    evictExcessDrafts(context),
  ]);
  return (current) => ({
    partnerLetterId: current.partnerLetterId ?? letterId,
    hasDraft: current.partnerLetterId === null || current.hasDraft,
    draftSweepAtMs: current.uploadCount === 1 ? null : current.draftSweepAtMs,
  });
}

/** Passes the PDF to the partner as an unsent draft, once per order. The PDF is not stored. */
export async function createMailing(
  context: OrderContext,
  request: EndpointRequest<'createMailing'>,
  ownerId: string,
): Promise<OrderRecord> {
  const content = decodeContent(request);
  return retryWhileLocked(async () => {
    const order = await readOwnOrder(context, request.paymentId, ownerId);
    if (!needsUpload(order, content)) return order;
    if (order.isRegistered && !isEnvelopeComplete(content.envelope)) {
      return updateOrder(context, order.paymentId, (current) =>
        requestUnpaidStop(current, 'addressRejected'),
      );
    }
    assertUnlocked(context, order);
    return runWithLock(context, order.paymentId, {
      claimStep: (current, transaction) => claimUpload(context, transaction, current, content),
      runStep: (claimedOrder) => uploadDraft(context, claimedOrder, content.pdf),
    });
  });
}
