import { createDraftCase, createSignedCase } from '../fixtures/caseFixtures';
import { launchApp, openApp, openRoute } from '../support/openApp';
import { readStoredCases, resumeApp, setClock } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { addSignatures, getPayAndSendButton } from './support/sendSteps';
import { officialData, stack } from './support/stack';
import { expect, t, test } from './support/stackTest';

const previewRoute = {
  name: 'Preview',
  params: { caseId: 'case-1', letterKind: 'request' },
} as const;

test('a lower rate and a new CPI month reach the app and survive a restart without the server', async ({
  page,
  context,
}) => {
  await openApp(page, { cases: [createDraftCase()] });
  await stack.publishLowerRate();
  await stack.publishCpiMonth();

  await resumeApp(page);
  await openRoute(page, { name: 'RateHistory' });
  await expect(getVisibleText(page, '3 steps below your rate')).toBeVisible();

  await context.route(/\/(getCurrentRate|getCpiSeries)$/, (route) => route.abort());
  await launchApp(page);
  await openRoute(page, { name: 'Sources' });
  await expect(getVisibleText(page, /^1\.00\s% · as of 10\sJan 2027/)).toBeVisible();
  await expect(getVisibleText(page, 'Newest month: December 2026')).toBeVisible();
});

test('a drop that the second BWO page contradicts never reaches the app', async ({ page }) => {
  await officialData.setRateFailure('pagesDisagree');
  await stack.publishLowerRate();
  await stack.publishCpiMonth();

  await openApp(page);
  await openRoute(page, { name: 'Sources' });

  // The new CPI month shows that the app has refreshed.
  await expect(getVisibleText(page, 'Newest month: December 2026')).toBeVisible();
  await expect(getVisibleText(page, /^1\.25\s% · as of/)).toBeVisible();
});

test('Pay & Send shows figures that changed meanwhile and asks for a new signature', async ({
  page,
}) => {
  const launchRefresh = page.waitForResponse(/\/getCurrentRate$/);
  await openApp(page, { cases: [createSignedCase()] });
  await launchRefresh;
  await openRoute(page, previewRoute);
  await stack.publishLowerRate();

  await getPayAndSendButton(page).click();

  await expect(getVisibleText(page, t('send.changed.title'))).toBeVisible();
  await expect(page.getByLabel(/before 1\.25\s%, now 1\.00\s%/)).toBeVisible();
  expect(await stack.getCounts()).toMatchObject({ chargeCount: 0, mailingCount: 0 });
});

test('a stale rate stops the sale and keeps the draft until the row arrives', async ({ page }) => {
  const rentCase = createSignedCase();
  await officialData.setRateFailure('latePublication');
  await openApp(page, { cases: [rentCase] });
  await setClock(page, '2027-03-01', 9);

  await openRoute(page, { name: 'Result', params: { caseId: rentCase.id } });
  await expect(getVisibleText(page, t('officialData.stale.title'))).toBeVisible();

  // The later date changes the figures, so the tenants sign again.
  await openRoute(page, { name: 'Signatures', params: { caseId: rentCase.id } });
  await addSignatures(page, rentCase.parties?.tenantNames.length ?? 0);
  await getButton(page, t('common.next')).click();
  await getPayAndSendButton(page).click();
  await expect(getVisibleText(page, t('send.problems.rateStale.title'))).toBeVisible();
  expect(await readStoredCases(page)).toMatchObject([{ lease: rentCase.lease, letters: [] }]);

  await officialData.setRateFailure(null);
  await stack.runJob('pollRatePublication');
  await openRoute(page, { name: 'RateHistory' });
  await getButton(page, t('officialData.check.action')).click();
  await expect(getVisibleText(page, /^1\sJune 2027/)).toBeVisible();
});
