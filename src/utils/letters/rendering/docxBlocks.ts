import {
  AlignmentType,
  BorderStyle,
  convertMillimetersToTwip,
  HeadingLevel,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import type { CalculationRow, LetterBlock, PartyRow, Signer } from '../LetterContent';

export const NUMBERING_REFERENCE = 'numbered';
/** In twips. */
export const PARAGRAPH_SPACING = 140;
const thinBorder = { style: BorderStyle.SINGLE, size: 4, color: '000000' };

/** One paragraph with a line break between each two of `lines`. */
export function createLines(lines: string[], options: IParagraphOptions = {}): Paragraph {
  const children = lines.map((text, index) => new TextRun({ text, break: index > 0 ? 1 : 0 }));
  return new Paragraph({ ...options, children });
}

/** `columnWidths` are in millimetres. */
export function createTable(columnWidths: number[], rows: TableRow[]): Table {
  const widths = columnWidths.map((width) => convertMillimetersToTwip(width));
  return new Table({
    rows,
    columnWidths: widths,
    width: { type: WidthType.DXA, size: widths.reduce((sum, width) => sum + width) },
    layout: TableLayoutType.FIXED,
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
  });
}

function createCalculationRow({ label, detail, value, isTotal }: CalculationRow): TableRow {
  const createCell = (run: TextRun, columnSpan: number, options: IParagraphOptions = {}) =>
    new TableCell({
      columnSpan,
      borders: isTotal ? { top: thinBorder } : {},
      children: [
        new Paragraph({ ...options, spacing: { before: 20, after: 40 }, children: [run] }),
      ],
    });
  const children = [
    createCell(new TextRun({ text: label, bold: isTotal }), detail ? 1 : 2),
    ...(detail ? [createCell(new TextRun({ text: detail, size: '9pt' }), 1)] : []),
    createCell(new TextRun({ text: value, bold: isTotal }), 1, { alignment: AlignmentType.RIGHT }),
  ];
  return new TableRow({ children, cantSplit: true });
}

function createPartyRow({ label, lines }: PartyRow): TableRow {
  const labelRun = new TextRun({ text: label, bold: true, size: '9pt' });
  const labelParagraph = new Paragraph({ children: [labelRun], indent: { right: '4mm' } });
  const cells = [labelParagraph, createLines(lines)].map(
    (paragraph) => new TableCell({ children: [paragraph] }),
  );
  return new TableRow({ children: cells, cantSplit: true });
}

/** Lists with different values of `listIndex` are numbered separately. */
export function createBlockElements(block: LetterBlock, listIndex: number): (Paragraph | Table)[] {
  switch (block.kind) {
    case 'paragraph':
      return [
        new Paragraph({ children: [new TextRun({ text: block.text, bold: block.isEmphasized })] }),
      ];
    case 'heading':
      return [new Paragraph({ text: block.text, heading: HeadingLevel.HEADING_2, keepNext: true })];
    case 'numberedList': {
      const numbering = { reference: NUMBERING_REFERENCE, level: 0, instance: listIndex };
      return block.items.map((text) => new Paragraph({ text, numbering, spacing: { after: 60 } }));
    }
    case 'calculation':
      return [
        createTable([38, 99, 31], block.rows.map(createCalculationRow)),
        new Paragraph({ spacing: { after: 0 } }),
      ];
    case 'parties':
      return [createTable([44, 124], block.rows.map(createPartyRow))];
  }
}

/** A line for each signature in ink, with the name below it. */
export function createSignatureTable(signers: Signer[]): Table {
  const cells = signers.map(({ name }) => {
    const nameParagraph = new Paragraph({
      children: [new TextRun({ text: name, size: '9pt' })],
      border: { top: { ...thinBorder, space: 3 } },
      indent: { right: '6mm' },
    });
    return new TableCell({ children: [new Paragraph({ spacing: { after: 560 } }), nameParagraph] });
  });
  const columnWidth = Math.min(56, 168 / signers.length);
  return createTable(
    signers.map(() => columnWidth),
    [new TableRow({ children: cells, cantSplit: true })],
  );
}
