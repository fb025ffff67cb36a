import { expect, test } from 'vitest';
import { runFaults } from './runFaults';

test('60 orders with random faults are each uncharged, mailed once or refunded once', async () => {
  const { chargeCount, mailingCount, refundCount, ...violations } = await runFaults(60, 1);

  expect(violations).toEqual({
    doubleChargeCount: 0,
    doubleMailingCount: 0,
    unfulfilledPaymentCount: 0,
    unpaidMailingCount: 0,
    leftoverDraftCount: 0,
    wrongRecordCount: 0,
  });
  expect(mailingCount).toBeGreaterThan(0);
  expect(refundCount).toBeGreaterThan(0);
  expect(chargeCount).toBe(mailingCount + refundCount);
}, 600_000);
