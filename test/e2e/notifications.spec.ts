import type { Page } from '@playwright/test';
import { createDraftCase, createLease, createSignedCase } from '../fixtures/caseFixtures';
import { launchApp, openApp, openRoute } from '../support/openApp';
import { getNotification, setClock } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { payAndSend } from './support/sendSteps';
import { emitLetterEvent, pushRelay, stack } from './support/stack';
import { expect, t, test } from './support/stackTest';

async function sendRegisteredRequest(page: Page) {
  await openApp(page, { cases: [createSignedCase()] });
  await openRoute(page, { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } });
  await page.getByRole('switch', { name: 'Registered mail' }).check();
  await payAndSend(page);
  await expect(getVisibleText(page, 'Queued for printing')).toBeVisible();
}

async function getPushTypes() {
  return (await pushRelay.getPushes()).map(({ data }) => data.type);
}

async function turnRateAlertOn(page: Page) {
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/updateInstallation') && response.status() === 200,
  );
  await page.getByRole('switch', { name: 'Rate alert' }).click();
  await upload;
}

test('acceptance check 5: a paid registered request is queued, and its handover brings a push', async ({
  page,
}) => {
  await sendRegisteredRequest(page);
  await getButton(page, t('common.back')).click();

  await emitLetterEvent('handedOver');

  await expect(getNotification(page)).toContainText('Your letter is on its way');
  await getNotification(page).click();
  await expect(getVisibleText(page, /Swiss Post acts next/)).toBeVisible();
  expect(await getPushTypes()).toEqual(['handedOver']);
});

test('acceptance check 6: the deadline is 30 days from delivery', async ({ page }) => {
  await sendRegisteredRequest(page);
  await setClock(page, '2027-01-11');
  await emitLetterEvent('handedOver');
  await expect(getNotification(page)).toContainText('Your letter is on its way');
  await page.goto('about:blank');

  // Just after midnight in Zurich it is still 13 January in UTC.
  await stack.setClock('2027-01-14', 0.25);
  await emitLetterEvent('delivered');
  await launchApp(page);

  await expect(getNotification(page)).toContainText(/has to answer by 13\sFebruary 2027/);
  await getNotification(page).click();
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
  await expect(getVisibleText(page, /Due 13\sFeb 2027/)).toBeVisible();
  expect(await getPushTypes()).toEqual(['handedOver', 'delivered']);
});

test('acceptance check 8: 30 days after sending the reminder fires and offers follow-ups', async ({
  page,
}) => {
  await sendRegisteredRequest(page);
  await setClock(page, '2027-01-11');
  await emitLetterEvent('handedOver');
  await expect(getVisibleText(page, /Swiss Post acts next/)).toBeVisible();
  await launchApp(page);

  await setClock(page, '2027-02-10');

  await expect(getNotification(page)).toContainText('No answer after 30 days?');
  await getNotification(page).click();
  await getButton(page, 'Send follow-up').click();
  for (const name of [/^Reminder/, /^Document request/, /^Conciliation/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('acceptance check 11: a lower rate brings a push and "You may file again"', async ({
  page,
}) => {
  const lease = createLease({
    netRentCents: 206_000,
    baseRateBasisPoints: 125,
    baseCpiMonth: '2026-11',
    costPercentPerYear: 0,
  });
  await openApp(page, { cases: [createDraftCase({ lease })] });
  await turnRateAlertOn(page);

  await stack.publishLowerRate();

  await expect(getNotification(page)).toContainText(/Reference rate falls to 1\.00\s%/);
  await getNotification(page).click();
  await expect(getVisibleText(page, 'You may file again')).toBeVisible();
  // One step takes 3 / 103 off CHF 2060.
  await page.getByRole('button', { name: /^CHF\s60\.00 less a month/ }).click();
  await getButton(page, 'Show my result').click();
  await expect(page.getByRole('button', { name: /^Write my letter/ })).toBeVisible();
  expect(await getPushTypes()).toEqual(['rateDrop']);
});

test('a push that the service refused during an outage is sent by the sweep', async ({ page }) => {
  await sendRegisteredRequest(page);
  await pushRelay.setUnavailable(true);
  await emitLetterEvent('failed');
  await setClock(page, '2027-01-10', 11);
  await stack.runJob('retryMailingPushes');
  expect(await getPushTypes()).toEqual([]);

  await pushRelay.setUnavailable(false);
  await setClock(page, '2027-01-10', 12);
  await stack.runJob('retryMailingPushes');

  await expect(getNotification(page)).toContainText(/We are refunding CHF\s34\.70/);
  expect(await getPushTypes()).toEqual(['failed']);
});
