import type { Session } from './createStripeAccount';

const STYLE = `
  body { margin: 0; background: #f3f4f6; color: #1f2430; font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 10px 20px; background: #ffe08a; color: #4d3800; text-align: center;
    font-size: 14px; font-weight: 600; }
  main { max-width: 400px; margin: 0 auto; padding: 32px 20px; }
  section { padding: 24px; border: 1px solid #dcdfe6; border-radius: 12px; background: #fff; }
  h1 { margin: 0; color: #565d6d; font-size: 16px; font-weight: 500; }
  strong { display: block; margin: 4px 0 20px; font-size: 36px; line-height: 44px; }
  p { margin: 0 0 12px; padding: 12px; border-radius: 8px; background: #eef0f4; }
  p[role='alert'] { background: #fde7e9; color: #9b1c2a; }
  button { width: 100%; margin-top: 12px; padding: 13px; border: 1px solid #1f2430;
    border-radius: 8px; background: #fff; color: inherit; font: inherit; font-weight: 600; }
  button[value='paid'] { background: #1f2430; color: #fff; }
  button:active { opacity: 0.7; }
  a, small { display: block; padding: 12px; color: #565d6d; text-align: center; }`;

const closedMessages = {
  complete: 'This test payment is complete.',
  expired: 'This payment page has expired. Nothing was charged.',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderActions({ status, isDeclined }: Session): string {
  if (status !== 'open') return `<p role="status">${closedMessages[status]}</p>`;
  return `${isDeclined ? '<p role="alert">The payment was declined. You can try again.</p>' : ''}
    <form method="post">
      <button name="result" value="paid">Pay</button>
      <button name="result" value="paidWithoutRedirect">Complete in TWINT, no redirect</button>
      <button name="result" value="declined">Decline</button>
    </form>`;
}

export function renderCheckoutPage(session: Session): string {
  const backLink = session.cancelUrl ? `<a href="${escapeHtml(session.cancelUrl)}">Back</a>` : '';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment</title>
<style>${STYLE}</style>
<header>Test page. No money is moved.</header>
<main>
  <section>
    <h1>${escapeHtml(session.productName)}</h1>
    <strong>CHF ${(session.amountCents / 100).toFixed(2)}</strong>
    ${renderActions(session)}
  </section>
  ${backLink}
  <small>${session.id}</small>
</main>
</html>`;
}
