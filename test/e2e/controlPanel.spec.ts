import { createSignedCase } from '../fixtures/caseFixtures';
import { openApp, openRoute } from '../support/openApp';
import { devServerUrl } from '../support/testServers';
import { getNotification } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { payAndSend } from './support/sendSteps';
import { stack } from './support/stack';
import { expect, test } from './support/stackTest';

test('the clock set in the panel reaches the running app', async ({ page, context }) => {
  await openApp(page);
  const panel = await context.newPage();
  await panel.goto(devServerUrl);

  await panel.getByLabel('Date').fill('2027-04-20');
  await panel.getByLabel('Hour').fill('8');
  await getButton(panel, 'Set clock').click();

  await expect(panel.getByText(/20 April 2027 at 08:0/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.automation.services.clock.getNow().toISOString()))
    .toMatch(/^2027-04-20T06:0/);
});

test('a rate published in the panel reaches the app', async ({ page, context }) => {
  const panel = await context.newPage();
  await panel.goto(devServerUrl);

  await getButton(panel, 'Publish a lower rate').click();
  await expect(panel.getByText('from 2027-01-11')).toBeVisible();
  await openApp(page);

  await expect(getVisibleText(page, /^1\.00\s%$/)).toBeVisible();
});

test('the panel shows why a control was refused', async ({ page }) => {
  await page.goto(devServerUrl);

  await getButton(page, 'Publish the next month').click();
  await expect(page.getByText('Published up to 2026-12')).toBeVisible();
  await getButton(page, 'Publish the next month').click();

  await expect(page.getByRole('alert')).toContainText('2027-01 has not ended');
});

test('a letter handed over in the panel sends a push', async ({ page, context }) => {
  await openApp(page, { cases: [createSignedCase()] });
  await openRoute(page, { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } });
  await payAndSend(page);
  await expect.poll(stack.getCounts).toMatchObject({ mailingCount: 1 });
  const panel = await context.newPage();
  await panel.goto(devServerUrl);

  await expect(panel.getByRole('listitem')).toContainText('Muster Immobilien AG');
  await getButton(panel, 'Hand over').click();

  await expect(getNotification(page)).toBeVisible();
});
