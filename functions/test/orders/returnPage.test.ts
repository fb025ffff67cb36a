import { expect, test } from 'vitest';
import { setUpOrders } from './support/setUpOrders';

test.each([
  { language: 'de', expectedButton: 'Senkli öffnen' },
  { language: 'fr', expectedButton: 'Ouvrir Senkli' },
  { language: 'it', expectedButton: 'Apri Senkli' },
  { language: 'en', expectedButton: 'Open Senkli' },
])(
  'paying in $language ends on a page that leads to the app',
  async ({ language, expectedButton }) => {
    const orders = await setUpOrders();
    const { checkoutUrl } = await orders.createPayableOrder({ language });

    const response = await fetch(checkoutUrl, {
      method: 'POST',
      body: new URLSearchParams({ result: 'paid' }),
    });

    expect(await response.text()).toContain(`<a href="senkli://">${expectedButton}</a>`);
  },
);

test('an unknown language is not echoed and falls back to the browser’s', async () => {
  const { url } = await setUpOrders();

  const response = await fetch(`${url}/return?language=<b>`, {
    headers: { 'Accept-Language': 'fr-CH, de;q=0.5' },
  });

  const html = await response.text();
  expect(html).toContain('<html lang="fr">');
  expect(html).not.toContain('<b>');
});
