import { formatRecipientLines } from '../addressWindow';
import { escapeHtml, renderHtmlDocument, renderTextElement } from './htmlDocument';
import type {
  CalculationRow,
  Enclosures,
  LetterBlock,
  LetterContent,
  PartyRow,
  Signer,
} from '../LetterContent';

/** Above either count, smaller type keeps the sender clear of the window and page 1 on its sheet. */
const MAX_SENDER_CHARACTER_COUNT = 170;
const MAX_PARTY_CHARACTER_COUNT = 520;

function renderLines(lines: string[]): string {
  return lines.map((line) => renderTextElement('div', line)).join('');
}

function renderList(items: string[]): string {
  return `<ol>${items.map((item) => renderTextElement('li', item)).join('')}</ol>`;
}

function renderCalculationRow({ label, detail, value, isTotal }: CalculationRow): string {
  const cells = [
    renderTextElement('td', label, `class="label" colspan="${detail ? 1 : 2}"`),
    detail && renderTextElement('td', detail, 'class="detail"'),
    renderTextElement('td', value, 'class="value"'),
  ];
  return `<tr class="${isTotal ? 'total' : ''}">${cells.join('')}</tr>`;
}

function renderPartyRow({ label, lines }: PartyRow): string {
  return `<tr>${renderTextElement('td', label, 'class="label"')}<td>${renderLines(lines)}</td></tr>`;
}

function renderBlock(block: LetterBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return block.isEmphasized
        ? `<p>${renderTextElement('strong', block.text)}</p>`
        : renderTextElement('p', block.text);
    case 'heading':
      return renderTextElement('h2', block.text);
    case 'numberedList':
      return renderList(block.items);
    case 'calculation':
      return `<table class="calculation">${block.rows.map(renderCalculationRow).join('')}</table>`;
    case 'parties':
      return `<table class="parties">${block.rows.map(renderPartyRow).join('')}</table>`;
  }
}

function renderSigner({ name, signature }: Signer): string {
  const drawing = signature
    ? `<svg viewBox="0 0 ${signature.width} ${signature.height}" preserveAspectRatio="xMinYMax meet">
<path d="${escapeHtml(signature.path)}" fill="none" stroke="#000" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round" vector-effect="non-scaling-stroke"/></svg>`
    : '<svg></svg>';
  return `<div class="signer">${drawing}${escapeHtml(name)}</div>`;
}

function renderOpening(content: LetterContent): string {
  return `<div class="sender">${renderLines(content.senderLines)}</div>
<div class="recipient">${renderLines(formatRecipientLines(content.recipientAddress))}</div>
<div class="dispatch">${renderLines([content.dateLine, content.mailClass])}</div>
${renderTextElement('h1', content.subject)}
<div class="reference">${renderLines(content.referenceLines)}</div>`;
}

function renderEnclosureList({ heading, titles }: Enclosures): string {
  return `<div class="enclosures">${renderTextElement('h2', heading)}${renderList(titles)}</div>`;
}

function renderEnding({ closing, signers, enclosures }: LetterContent): string {
  return `${renderTextElement('p', closing)}
<div class="signers">${signers.map(renderSigner).join('')}</div>
${enclosures ? renderEnclosureList(enclosures) : ''}`;
}

function needsDenseLayout({ senderLines, pages }: LetterContent): boolean {
  const partyLines = pages
    .flat()
    .flatMap((block) => (block.kind === 'parties' ? block.rows.flatMap((row) => row.lines) : []));
  return (
    senderLines.join('').length > MAX_SENDER_CHARACTER_COUNT ||
    partyLines.join('').length > MAX_PARTY_CHARACTER_COUNT
  );
}

/** Returns a self-contained A4 document. All text from `content` is escaped. */
export function renderLetterHtml(content: LetterContent): string {
  const sections = content.pages.map((blocks, pageIndex) => {
    const isFirstPage = pageIndex === 0;
    const parts = [
      isFirstPage ? renderOpening(content) : '',
      ...blocks.map(renderBlock),
      pageIndex === content.pages.length - 1 ? renderEnding(content) : '',
    ];
    return `<section class="${isFirstPage ? 'first' : ''}">${parts.join('')}</section>`;
  });
  const { language, subject: title } = content;
  return renderHtmlDocument({ language, title, sections, isDense: needsDenseLayout(content) });
}

/** Returns one page per attachment, blank below its caption. As HTML, a caption embeds its font. */
export function renderCaptionsHtml({ language, subject, enclosures }: LetterContent): string {
  const sections = (enclosures?.attachments ?? []).map(({ caption }) =>
    renderTextElement('section', caption, 'class="sheet"'),
  );
  return renderHtmlDocument({ language, title: subject, sections });
}
