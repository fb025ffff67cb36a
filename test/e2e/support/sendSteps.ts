import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';
import { t } from './stackTest';

const signaturePoints = [
  [30, 130],
  [60, 50],
  [85, 135],
  [120, 80],
  [150, 130],
  [190, 70],
  [240, 120],
] as const;

async function drawSignature(canvas: Locator): Promise<void> {
  const { mouse } = canvas.page();
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('The signature canvas is not visible');
  for (const [index, [x, y]] of signaturePoints.entries()) {
    await mouse.move(box.x + x, box.y + y, { steps: 3 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

/** Draws and accepts the signatures of the first `signerCount` signers. */
export async function addSignatures(page: Page, signerCount: number): Promise<void> {
  for (let index = 0; index < signerCount; index++) {
    const canvas = page.getByTestId(`signatureCanvas-${index}`).filter({ visible: true });
    await drawSignature(canvas);
    await getButton(page, t('send.signatures.accept')).first().click();
    await expect(canvas).toBeHidden();
  }
}

export function getPayAndSendButton(page: Page): Locator {
  return page.getByRole('button', { name: t('send.preview.pay', { amount: 'CHF' }) });
}

/** Taps Pay & Send on the preview and returns the test payment page. */
export async function openPaymentPage(page: Page): Promise<Page> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getPayAndSendButton(page).click(),
  ]);
  return popup;
}

/** Pays from the preview and waits for Case Detail. */
export async function payAndSend(page: Page): Promise<void> {
  const paymentPage = await openPaymentPage(page);
  // The app closes the page as soon as it sees the payment, which may precede the redirect.
  await getButton(paymentPage, 'Pay').click({ noWaitAfter: true });
  await page.waitForFunction(() => window.automation.getRouteName() === 'CaseDetail');
}
