import type { Page } from '@playwright/test';
import { cpiRatioFixture } from '../fixtures/cpiRatioFixture';
import { launchApp, openApp } from '../support/openApp';
import { readStoredCases } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { expect, test } from './support/stackTest';
import { checkClaim, fillLease } from './support/wizardSteps';

async function checkClaimAtRate(page: Page, rate: string) {
  await getButton(page, 'Check your claim').click();
  await fillLease(page, { rent: '2000' });
  await page
    .getByLabel('Reference rate on that notice or lease')
    .selectOption({ label: `${rate}\u00a0%` });
  await getButton(page, 'Show my result').click();
}

test('acceptance check 2: two steps and an index ratio of 1.02 give 5.66 % minus the offsets', async ({
  page,
}) => {
  // The cached fixture stays in use while the server's series cannot be fetched.
  await page.route('**/getCpiSeries', (route) => route.abort());
  await openApp(page, { records: { officialData: JSON.stringify(cpiRatioFixture) } });

  await checkClaimAtRate(page, '1.75');

  await expect(page.getByRole('button', { name: 'Lower reference rate, −5.66' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inflation, +0.80' })).toBeVisible();
  // 2000 × (5.6604 − 0.8 − 1.25) %
  await expect(getVisibleText(page, 'CHF 72.20')).toBeVisible();

  await page.getByRole('button', { name: 'Landlord’s costs' }).click();
  await getField(page, 'Flat rate per year').fill('0');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Your rent changes by, −4.86' })).toBeVisible();
  await expect(getVisibleText(page, /^CHF\s97\.20$/)).toBeVisible();
});

test('acceptance check 3: a base rate equal to the current one offers the alert and no letter', async ({
  page,
}) => {
  await openApp(page);

  await checkClaimAtRate(page, '1.25');

  await expect(getVisibleText(page, 'No claim right now')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Rate alert' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Write my letter|Send/ })).toHaveCount(0);
});

test('a draft typed key by key resumes at its step after a restart', async ({ page }) => {
  await openApp(page);
  await checkClaim(page, { rent: "Fr. 2'150.–" });
  await expect(getVisibleText(page, 'Send by 26 January')).toBeVisible();
  await page.getByRole('button', { name: 'Write my letter' }).click();
  await getField(page, 'Your full name').pressSequentially('Milena Šarić');
  await getField(page, 'Rented home: Postcode').pressSequentially('ch-8004');
  await expect
    .poll(async () => JSON.stringify(await readStoredCases(page)))
    .toContain('"city":"Zürich"');

  await launchApp(page);
  await page.getByRole('button', { name: /Not sent yet/ }).click();
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Your full name')).toHaveValue('Milena Šarić');
  await expect(getField(page, 'Rented home: Town')).toHaveValue('Zürich');
});
