import type { Page } from '@playwright/test';
import { createSignedCase } from '../fixtures/caseFixtures';
import { launchApp, openApp, openRoute } from '../support/openApp';
import { setAppState } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import {
  addSignatures,
  getPayAndSendButton,
  openPaymentPage,
  payAndSend,
} from './support/sendSteps';
import { emitLetterEvent, pingen, stack, stripe } from './support/stack';
import { expect, t, test } from './support/stackTest';
import { checkClaim, completeWizard, enterParties } from './support/wizardSteps';

const caseDetail = { name: 'CaseDetail', params: { caseId: 'case-1' } } as const;

async function openPreview(page: Page) {
  await openApp(page, { cases: [createSignedCase()] });
  await openRoute(page, { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } });
}

async function expectCounts(counts: object) {
  await expect.poll(() => stack.getCounts()).toMatchObject(counts);
}

async function expectText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

test('acceptance check 4: a missing second signature blocks Next and names that tenant', async ({
  page,
}) => {
  await openApp(page);
  await checkClaim(page);
  await enterParties(page);
  await addSignatures(page, 1);

  await getButton(page, 'Next').click();

  await expectText(page, 'Luca Muster still needs to sign');
  await expect(getPayAndSendButton(page)).toHaveCount(0);
});

test('acceptance check 5: from a fresh install to a registered request that is queued', async ({
  page,
}) => {
  await openApp(page);
  await completeWizard(page);
  await page.getByRole('switch', { name: 'Registered mail' }).click();

  await payAndSend(page);

  await expectText(page, t('send.states.queued.title'));
  await expectText(page, /CHF\s34\.70 paid/);
  await expectCounts({ chargeCount: 1, mailingCount: 1 });
  expect(await pingen.listLetters()).toMatchObject([
    { isRegistered: true, pageCount: 1, recipient: expect.stringContaining('Marktgasse 3') },
  ]);
});

test('acceptance check 7: a TWINT payment in the background unlocks without a second charge', async ({
  page,
}) => {
  await openPreview(page);
  const paymentPage = await openPaymentPage(page);

  await setAppState(page, 'background');
  await getButton(paymentPage, 'Complete in TWINT, no redirect').click({ noWaitAfter: true });
  await expectCounts({ chargeCount: 1 });
  await setAppState(page, 'active');

  await expect(getButton(page, t('send.pdf.shareOrPrint'))).toBeVisible();
  await expectCounts({ chargeCount: 1, mailingCount: 1 });
});

test('acceptance check 7: the letter goes out with the app killed, and unlocks on the next launch', async ({
  page,
}) => {
  await openPreview(page);
  const paymentPage = await openPaymentPage(page);
  await page.goto('about:blank');

  await getButton(paymentPage, 'Pay').click();

  await expectCounts({ chargeCount: 1, mailingCount: 1 });
  await launchApp(page);
  await openRoute(page, caseDetail);
  await expectText(page, t('send.states.queued.title'));
});

test('acceptance check 10: offline, Send shows an error and nothing is charged or mailed', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await context.setOffline(true);

  await getPayAndSendButton(page).click();

  await expectText(page, 'You are offline');
  await page.close();
  await stack.runJob('reconcileMailings');
  await expectCounts({ chargeCount: 0, mailingCount: 0, draftCount: 0 });
});

test('a declined payment charges nothing and can be paid afterwards', async ({ page }) => {
  await openPreview(page);
  const paymentPage = await openPaymentPage(page);

  await getButton(paymentPage, 'Decline').click();
  await expectText(page, t('send.payment.declined.title'));
  await expectCounts({ chargeCount: 0, mailingCount: 0 });
  await getButton(paymentPage, 'Pay').click({ noWaitAfter: true });

  await expectText(page, t('send.states.queued.title'));
  await expectCounts({ chargeCount: 1, mailingCount: 1 });
});

test('editing after closing the payment page expires the first page', async ({ page }) => {
  await openPreview(page);
  await (await openPaymentPage(page)).close();

  await getButton(page, t('send.backToLetter')).click();
  await page.getByRole('switch', { name: 'Registered mail' }).click();
  await openPaymentPage(page);

  const sessions = await stripe.listSessions();
  expect(sessions.map(({ status }) => status)).toEqual(['expired', 'open']);
});

test('a rejected address is never charged and leads to the parties', async ({ page }) => {
  await pingen.setBehaviour({ isAddressRejected: true });
  await openPreview(page);

  await getPayAndSendButton(page).click();
  await getButton(page, t('send.correctAddress')).click();

  await page.waitForFunction(() => window.automation.getRouteName() === 'Parties');
  expect(await stripe.listSessions()).toEqual([]);
});

test('a letter that the partner cannot print is refunded', async ({ page }) => {
  await openPreview(page);
  await payAndSend(page);

  await emitLetterEvent('failed');

  await expectCounts({ chargeCount: 1, mailingCount: 0, refundCount: 1 });
  await launchApp(page);
  await openRoute(page, caseDetail);
  await expectText(page, t('send.states.failed.title'));
});

test('cancelling a queued letter refunds it', async ({ page }) => {
  await openPreview(page);
  await payAndSend(page);
  await expectCounts({ mailingCount: 1 });

  await getButton(page, t('send.cancel.action')).click();
  await getButton(page, t('send.cancel.confirm')).click();

  await expectText(page, t('send.states.cancelled.title'));
  await expectCounts({ chargeCount: 1, mailingCount: 0, refundCount: 1 });
});
