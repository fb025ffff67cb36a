import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { createDeliveredCase, createSignedCase } from '../fixtures/caseFixtures';
import { launchApp, openApp, openRoute } from '../support/openApp';
import { resumeApp } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { payAndSend } from './support/sendSteps';
import { emitLetterEvent, stack } from './support/stack';
import { expect, t, test } from './support/stackTest';

function readDeviceContent(page: Page) {
  return page.evaluate(async () => {
    const { keyValueStore, fileStore, secretStore, pushChannel } = window.automation.services;
    const secretNames = ['encryptionKey', 'installToken', 'retiredInstallTokens'];
    const secrets = await Promise.all(
      secretNames.map((name) => secretStore.getSecret(`senkli.${name}`)),
    );
    return {
      keys: await keyValueStore.getKeys(),
      fileNames: await fileStore.listDirectory(''),
      reminderIds: await pushChannel.getScheduledIds(),
      secretNames: secretNames.filter((_name, index) => secrets[index] !== null),
    };
  });
}

const emptyDevice = { keys: [], fileNames: [], reminderIds: [], secretNames: [] };

function waitForCall(page: Page, functionName: string) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith(`/${functionName}`) &&
      response.request().method() === 'POST' &&
      response.ok(),
  );
}

async function openDeleteSheet(page: Page) {
  await openRoute(page, { name: 'Settings' });
  await getButton(page, t('settings.deleteData.title')).click();
}

test('acceptance check 12: deleting all data returns to the empty state', async ({ page }) => {
  await openApp(page, {
    cases: [createSignedCase()],
    settings: { isRateAlertEnabled: true },
    notificationPermission: 'granted',
  });
  await openRoute(page, { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } });
  await payAndSend(page);
  const { fileNames, reminderIds } = await readDeviceContent(page);
  expect(fileNames).not.toEqual([]);
  expect(reminderIds).not.toEqual([]);

  await openDeleteSheet(page);
  await expect(
    getVisibleText(page, t('settings.deleteData.queuedTitle', { count: 1 })),
  ).toBeVisible();
  await getButton(page, t('settings.deleteData.confirm')).click();

  await expect(getButton(page, 'Check your claim')).toBeVisible();
  await expect.poll(() => readDeviceContent(page)).toEqual(emptyDevice);
  // The paid letter still goes out, and the deleted installation gets no push.
  await emitLetterEvent('handedOver');
  await launchApp(page);
  await expect(getButton(page, 'Check your claim')).toBeVisible();
  expect(await stack.getCounts()).toMatchObject({ mailingCount: 1, refundCount: 0, pushCount: 0 });
});

test('an offline deletion reaches the server on the next resume', async ({ page, context }) => {
  const registration = waitForCall(page, 'updateInstallation');
  await openApp(page, {
    settings: { isRateAlertEnabled: true },
    notificationPermission: 'granted',
  });
  const { installToken } = (await registration).request().postDataJSON().data;
  await context.setOffline(true);

  await openDeleteSheet(page);
  await getButton(page, t('settings.deleteData.confirm')).click();
  await expect(getVisibleText(page, t('settings.deleteData.done'))).toBeVisible();
  expect(await readDeviceContent(page)).toEqual({
    ...emptyDevice,
    secretNames: ['retiredInstallTokens'],
  });
  await context.setOffline(false);
  const deletion = waitForCall(page, 'deleteInstallation');
  await resumeApp(page);

  expect((await deletion).request().postDataJSON().data).toEqual({ installToken });
  await expect
    .poll(async () => (await readDeviceContent(page)).secretNames)
    .not.toContain('retiredInstallTokens');
});

test('the export holds the case and its PDF', async ({ page }) => {
  await openApp(page, { cases: [createDeliveredCase()], hasLetterPdfs: true });
  await openRoute(page, { name: 'Settings' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('settings.exportData.title') }).click();
  const entries = unzipSync(await readFile(await (await download).path()));

  expect(Object.keys(entries)).toEqual([
    '1-Lindenstrasse-14/case.json',
    '1-Lindenstrasse-14/1-request-2027-01-10.pdf',
  ]);
  expect(strFromU8(entries['1-Lindenstrasse-14/1-request-2027-01-10.pdf']!)).toMatch(/^%PDF-/);
});
