import type { Language } from '../../language';
import { recipientBox } from '../addressWindow';

const PAGE_WIDTH_MILLIMETRES = 210;
const RIGHT_MARGIN_MILLIMETRES = 19;
/** Pingen's postage area ends at y = 87.5 mm. */
const BODY_TOP_MILLIMETRES = 91;

/** Positions are percentages of the page width, which hold whatever iOS makes of a CSS length. */
function toPageWidthPercent(millimetres: number): string {
  return `${((millimetres / PAGE_WIDTH_MILLIMETRES) * 100).toFixed(3)}%`;
}

function createStyleSheet(): string {
  const left = toPageWidthPercent(recipientBox.left);
  const right = toPageWidthPercent(RIGHT_MARGIN_MILLIMETRES);
  return `
@page { size: A4; margin: 0 }
* { margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none }
body { font: 10pt/1.34 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: break-word; font-variant-ligatures: none }
section { position: relative; padding: ${toPageWidthPercent(18)} ${right} 0 ${left} }
section + section { page-break-before: always }
section.first { padding-top: ${toPageWidthPercent(BODY_TOP_MILLIMETRES)} }
section.sheet { padding-top: ${toPageWidthPercent(10)}; font-weight: bold }
.sender, .recipient { position: absolute; top: 0; left: ${left} }
.sender { right: ${right}; padding-top: ${toPageWidthPercent(15)}; line-height: 1.2 }
.sender div:first-child { font-weight: bold }
.recipient { width: ${toPageWidthPercent(recipientBox.width)}; padding-top: ${toPageWidthPercent(recipientBox.top)}; font-size: ${recipientBox.fontSizePoints}pt; line-height: ${recipientBox.lineHeight} }
.dispatch { display: flex; justify-content: space-between; margin-bottom: 1.3em }
h1 { font-size: 1.2em; margin-bottom: 0.15em }
h2 { font-size: 1em; margin-top: 1.1em }
p, table, ol { margin-top: 0.85em }
.reference { margin-bottom: 1.2em }
ol { padding-left: 1.8em }
li + li { margin-top: 0.3em }
h2 + ol, h2 + p { margin-top: 0.35em }
table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: inherit }
td { vertical-align: baseline }
.calculation td { padding: 0.15em 0 }
.calculation .label { width: 22% }
.calculation .detail { font-size: 0.87em }
.calculation .value { width: 16%; text-align: right; white-space: nowrap }
.calculation .total td { border-top: 0.5pt solid #000; padding-bottom: 0.55em }
.calculation .total:last-child td { padding-bottom: 0 }
.total .label, .total .value { font-weight: bold }
.parties td { padding-bottom: 0.5em }
.parties .label { width: 24%; padding-right: 2%; font-size: 0.9em; font-weight: bold }
.signers { display: flex; margin-top: 1.1em; page-break-inside: avoid }
.signer { flex: 0 1 31%; min-width: 0; font-size: 0.9em; line-height: 1.2 }
.signer + .signer { margin-left: 3.5% }
.signer svg { display: block; width: 100%; height: 4.4em; margin-bottom: 0.4em; padding-bottom: 0.3em; border-bottom: 0.5pt solid #000; overflow: visible }
.enclosures { font-size: 0.9em; margin-top: 1.8em }
.enclosures li + li { margin-top: 0 }
body.dense { font-size: 9pt; line-height: 1.22 }
.dense .sender { padding-top: ${toPageWidthPercent(9)}; font-size: 7pt; line-height: 1.12 }
.dense .sender div:first-child { font-weight: normal }`;
}

const htmlEntities: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => htmlEntities[character] ?? character);
}

/** `attributes` is trusted markup; `text` is escaped. */
export function renderTextElement(tagName: string, text: string, attributes = ''): string {
  return `<${tagName} ${attributes}>${escapeHtml(text)}</${tagName}>`;
}

/** Each entry of `sections` is the markup of one A4 page. */
export function renderHtmlDocument({
  language,
  title,
  sections,
  isDense = false,
}: {
  language: Language;
  title: string;
  sections: string[];
  isDense?: boolean;
}): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8">${renderTextElement('title', title)}<style>${createStyleSheet()}</style></head>
<body class="${isDense ? 'dense' : ''}">${sections.join('')}</body>
</html>`;
}
