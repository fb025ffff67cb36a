import type { Page } from '@playwright/test';
import { getButton, getField } from './locators';
import { addSignatures } from './sendSteps';

/** On `TEST_DATE`, the default lease saves CHF 89.25 a month and its letter costs CHF 26.80. */
export async function fillLease(page: Page, { rent = '2150', date = '2024-07-01' } = {}) {
  await getField(page, 'Net rent per month').fill(rent);
  await getField(page, 'Last rent change, or start of lease').fill(date);
}

/** From the empty Home to the result. */
export async function checkClaim(page: Page, lease?: { rent?: string; date?: string }) {
  await getButton(page, 'Check your claim').click();
  await fillLease(page, lease);
  await getButton(page, 'Show my result').click();
}

async function fillAddress(page: Page, label: string, street: string, houseNo: string) {
  await getField(page, `${label}: Street`).fill(street);
  await getField(page, `${label}: No.`).fill(houseNo);
  await getField(page, `${label}: Postcode`).fill('9000');
}

/** From the result to the signatures, with the parties of `createParties`. */
export async function enterParties(page: Page, tenantNames = ['Anna Muster', 'Luca Muster']) {
  await page.getByRole('button', { name: 'Write my letter' }).click();
  for (const [index, name] of tenantNames.entries()) {
    if (index > 0) await getButton(page, 'Add a tenant').click();
    await getField(page, index === 0 ? 'Your full name' : `Full name of tenant ${index + 1}`).fill(
      name,
    );
  }
  await fillAddress(page, 'Rented home', 'Lindenstrasse', '14');
  await page.getByRole('radio', { name: 'Any month-end', exact: true }).click();
  await getField(page, 'Landlord: Name or company').fill('Muster Immobilien AG');
  await fillAddress(page, 'Landlord', 'Marktgasse', '3');
  await getButton(page, 'Next').click();
}

/** From the empty Home to Preview & Send. */
export async function completeWizard(page: Page, tenantNames = ['Anna Muster', 'Luca Muster']) {
  await checkClaim(page);
  await enterParties(page, tenantNames);
  await addSignatures(page, tenantNames.length);
  await getButton(page, 'Next').click();
}
