import { createSignedCase } from '../fixtures/caseFixtures';
import { launchApp, openApp, openRoute } from '../support/openApp';
import { readStoredCases, setClock } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { addSignatures, payAndSend } from './support/sendSteps';
import { emitLetterEvent, stack } from './support/stack';
import { expect, test } from './support/stackTest';

test('acceptance check 1: a fresh install shows the empty state and the current rate with its date', async ({
  page,
}) => {
  await openApp(page);

  await expect(getVisibleText(page, 'Are you paying too much rent?')).toBeVisible();
  await expect(getButton(page, 'Check your claim')).toBeVisible();
  await expect(getVisibleText(page, /^1\.25\s%$/)).toBeVisible();
  await expect(getVisibleText(page, /Published 1\sDec 2026/)).toBeVisible();
});

test('an acceptance, a later rate drop and a second request from the agreed rent', async ({
  page,
}) => {
  await test.step('send the first request', async () => {
    await openApp(page, { cases: [createSignedCase()] });
    await openRoute(page, { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } });
    await payAndSend(page);
    await emitLetterEvent('handedOver');
    await setClock(page, '2027-01-24');
  });

  await test.step('record the acceptance', async () => {
    await getButton(page, 'Landlord answered').click();
    await page.getByRole('radio', { name: 'Accepted', exact: true }).click();
    await getField(page, 'When did it arrive?').fill('2027-01-20');
    await getButton(page, 'Save answer').click();
    await expect(getVisibleText(page, 'Change your standing order')).toBeVisible();
  });

  await test.step('launch after the rate has fallen to 1 %', async () => {
    await page.goto('about:blank');
    await stack.setClock('2027-06-15');
    await stack.publishLowerRate();
    await launchApp(page);
    await expect(getVisibleText(page, /^CHF\s178\.50$/)).toBeVisible();
    await expect(getVisibleText(page, 'You may file again')).toBeVisible();
  });

  await test.step('send the second request without typing', async () => {
    await page.getByRole('button', { name: /less a month/ }).click();
    await expect(getField(page, 'Net rent per month')).toHaveValue('2’060.75');
    await getButton(page, 'Show my result').click();
    await page.getByRole('button', { name: 'Write my letter' }).click();
    await getButton(page, 'Next').click();
    await addSignatures(page, 2);
    await getButton(page, 'Next').click();
    await payAndSend(page);
    await emitLetterEvent('handedOver');
  });

  const secondCase = (await readStoredCases(page)).find(({ id }) => id !== 'case-1');
  expect(secondCase?.previousCaseId).toBe('case-1');
  // 3 / 103 for the rate, less one month of costs at 0.5 % a year, of CHF 2,060.75.
  expect(secondCase?.letters[0]?.signedTerms?.claim).toMatchObject({
    netRentCents: 206_075,
    lastAdjustmentDate: '2027-05-01',
    baseRateBasisPoints: 125,
    currentRateBasisPoints: 100,
    cpiBaseMonth: '2026-11',
    monthlySavingCents: 5915,
    effectiveDate: '2027-10-01',
  });
  expect(await stack.getCounts()).toMatchObject({ chargeCount: 2, mailingCount: 2 });
});
