import {
  convertMillimetersToTwip,
  Document,
  HeadingLevel,
  HeightRule,
  LevelFormat,
  Packer,
  Paragraph,
  Tab,
  TableCell,
  TableRow,
  TabStopType,
  TextRun,
  type Table,
} from 'docx';
import { toUint8Array } from 'js-base64';
import { formatRecipientLines, recipientBox } from '../addressWindow';
import {
  createBlockElements,
  createLines,
  createSignatureTable,
  createTable,
  NUMBERING_REFERENCE,
  PARAGRAPH_SPACING,
} from './docxBlocks';
import type { LetterBlock, LetterContent } from '../LetterContent';

/** In millimetres. */
const pageMargins = { top: 18, right: 19, bottom: 18, left: recipientBox.left };
const TEXT_WIDTH_MILLIMETRES = 210 - pageMargins.left - pageMargins.right;

function createAddressRow(paragraph: Paragraph, heightMillimetres: number): TableRow {
  return new TableRow({
    height: { value: convertMillimetersToTwip(heightMillimetres), rule: HeightRule.ATLEAST },
    children: [new TableCell({ children: [paragraph] })],
  });
}

/** Rows of fixed height keep the recipient in the envelope's window while the text is edited. */
function createOpening(content: LetterContent): (Paragraph | Table)[] {
  const addressRows = [
    createAddressRow(createLines(content.senderLines), recipientBox.top - pageMargins.top),
    createAddressRow(
      createLines(formatRecipientLines(content.recipientAddress), {
        indent: { right: convertMillimetersToTwip(TEXT_WIDTH_MILLIMETRES - recipientBox.width) },
      }),
      30,
    ),
  ];
  const rightTabStop = {
    type: TabStopType.RIGHT,
    position: convertMillimetersToTwip(TEXT_WIDTH_MILLIMETRES),
  };
  return [
    createTable([TEXT_WIDTH_MILLIMETRES], addressRows),
    new Paragraph({
      tabStops: [rightTabStop],
      children: [new TextRun({ children: [content.dateLine, new Tab(), content.mailClass] })],
    }),
    new Paragraph({ text: content.subject, heading: HeadingLevel.HEADING_1 }),
    createLines(content.referenceLines, { spacing: { after: 2 * PARAGRAPH_SPACING } }),
  ];
}

/** The text flows freely, unlike the PDF's fixed pages, because the tenant may edit it. */
function createBody({ pages, closing, signers, enclosures }: LetterContent): (Paragraph | Table)[] {
  const blocks = pages.flat();
  const enclosureBlocks: LetterBlock[] = enclosures
    ? [
        { kind: 'heading', text: enclosures.heading },
        { kind: 'numberedList', items: enclosures.titles },
      ]
    : [];
  return [
    ...blocks.flatMap(createBlockElements),
    new Paragraph({ text: closing, keepNext: true }),
    createSignatureTable(signers),
    ...enclosureBlocks.flatMap((block) => createBlockElements(block, blocks.length)),
  ];
}

/** Returns an editable Word file of the letter, with blank signature lines and no attachments. */
export async function renderLetterDocx(content: LetterContent): Promise<Uint8Array> {
  const headingRun = { font: 'Arial', bold: true, color: '000000' };
  const listLevel = {
    level: 0,
    format: LevelFormat.DECIMAL,
    text: '%1.',
    style: { paragraph: { indent: { left: 360, hanging: 360 } } },
  };
  const margin = Object.fromEntries(
    Object.entries(pageMargins).map(([side, size]) => [side, convertMillimetersToTwip(size)]),
  );
  const wordDocument = new Document({
    title: content.subject,
    creator: content.senderAddress.name,
    lastModifiedBy: content.senderAddress.name,
    styles: {
      default: {
        document: {
          run: { font: 'Arial', size: '10pt', language: { value: `${content.language}-CH` } },
          paragraph: { spacing: { after: PARAGRAPH_SPACING, line: 264 } },
        },
        heading1: {
          run: { ...headingRun, size: '12pt' },
          paragraph: { spacing: { before: 200, after: 40 } },
        },
        heading2: {
          run: { ...headingRun, size: '10pt' },
          paragraph: { spacing: { before: 240, after: 80 } },
        },
      },
    },
    numbering: { config: [{ reference: NUMBERING_REFERENCE, levels: [listLevel] }] },
    sections: [
      {
        properties: { page: { margin } },
        children: [...createOpening(content), ...createBody(content)],
      },
    ],
  });
  // The other output types need Node or a browser.
  return toUint8Array(await Packer.toBase64String(wordDocument));
}
