import type { onRequest } from 'firebase-functions/https';
import { selectLanguage, type Language } from '../../../../src/utils/language';
import { paymentTexts } from '../../locales/payment/paymentTexts';

type RequestHandler = Parameters<typeof onRequest>[0];

const STYLE = `
  :root { color-scheme: light dark; --background: #f6f4ef; --text: #131a33;
    --secondary: #555c73; --accent: #2440d0; --on-accent: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0d1122; --text: #f2f3f9;
      --secondary: #a9afc6; --accent: #9daeff; --on-accent: #0d1122; }
  }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; text-align: center;
    background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 22rem; padding: 32px 20px; }
  h1 { margin: 20px 0 8px; font-size: 1.75rem; line-height: 1.2; }
  p { margin: 0; color: var(--secondary); }
  a { display: block; margin: 32px 0 16px; padding: 14px 20px; border-radius: 14px;
    background: var(--accent); color: var(--on-accent); font-weight: 600; text-decoration: none; }
  small { color: var(--secondary); font-size: 0.875rem; }`;

function renderReturnPage(language: Language): string {
  const { title, message, button, hint } = paymentTexts[language].returnPage;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Senkli</title>
<style>${STYLE}</style>
<main>
  <svg width="64" height="64" viewBox="0 0 30 30" role="img" aria-label="Senkli">
    <rect width="30" height="30" rx="9" fill="#202c73"/>
    <path d="M7 9h5.5v6H18v6h5" fill="none" stroke="#a8f0cf" stroke-width="3"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  <h1>${title}</h1>
  <p>${message}</p>
  <a href="senkli://">${button}</a>
  <small>${hint}</small>
</main>
</html>`;
}

/** The page on which the payment ends. It leads back to the app, which asks for the result. */
export const sendReturnPage: RequestHandler = (request, response) => {
  const languageCodes = [request.query.language, ...request.acceptsLanguages()]
    .filter((languageTag) => typeof languageTag === 'string')
    .map((languageTag) => languageTag.replace(/-.*/, ''));
  response
    .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
    .type('html')
    .send(renderReturnPage(selectLanguage(languageCodes)));
};
