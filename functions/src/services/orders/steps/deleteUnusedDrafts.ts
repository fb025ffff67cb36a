import type { OrderContext } from '../OrderContext';
import { DRAFT_SWEEP_DELAY_MS } from '../orderLimits';
import { getDraftFileName } from '../record/orderIds';
import type { OrderChanges, OrderRecord } from '../record/OrderRecord';

/** Returns false if the deletion must be repeated later. */
async function deleteDraft(context: OrderContext, { paymentId }: OrderRecord, letterId: string) {
  const letter = await context.postalPartner.getLetter(letterId);
  if (letter.state === 'deleted') return true;
  if (letter.canDelete) return context.postalPartner.deleteLetter(letterId);
  if (letter.state === 'validating') return false;
  const fields = { paymentId, letterId, partnerStatus: letter.rawStatus };
  context.logger.logAlert('draftUndeletable', 'An unused draft cannot be deleted', fields);
  return true;
}

/** Deletes the draft of a failed order, and drafts whose id was lost. The caller holds the lock. */
export async function deleteUnusedDrafts(
  context: OrderContext,
  order: OrderRecord,
): Promise<OrderChanges> {
  const { partnerLetterId, draftSweepAtMs } = order;
  const nowMs = context.clock.getNow().getTime();
  const changes: OrderChanges = {};

  if (order.mailingStatus === 'failed' && order.hasDraft && partnerLetterId) {
    changes.hasDraft = !(await deleteDraft(context, order, partnerLetterId));
  }
  if (draftSweepAtMs !== null && draftSweepAtMs <= nowMs) {
    const letterIds = await context.postalPartner.findLetterIds(getDraftFileName(order));
    const lostLetterIds = letterIds.filter((letterId) => letterId !== partnerLetterId);
    const results = await Promise.all(lostLetterIds.map((id) => deleteDraft(context, order, id)));
    changes.draftSweepAtMs = results.includes(false) ? nowMs + DRAFT_SWEEP_DELAY_MS : null;
  }
  return changes;
}
