import { load, type CheerioAPI } from 'cheerio/slim';
import { unflatten } from 'devalue';
import * as v from 'valibot';

/** The text of each cell. The first row is the header. */
export type TextTable = string[][];

const textSchema = v.object({ text: v.string() });
const payloadTableSchema = v.object({
  headerColumns: v.array(textSchema),
  bodyRows: v.array(v.array(v.object({ cellContent: v.array(textSchema) }))),
});

/** Removes soft hyphens and collapses white space, no-break spaces included. */
function normalizeText(text: string): string {
  return text.replaceAll('\u00ad', '').replace(/\s+/g, ' ').trim();
}

function stripMarkup(html: string): string {
  return normalizeText(load(html).text());
}

/** Nuxt embeds the page content in `devalue` format: a flat array whose entries hold indices. */
function readPayloadEntries($: CheerioAPI): unknown[] {
  const json = $('script#__NUXT_DATA__').text();
  return json ? v.parse(v.array(v.unknown()), JSON.parse(json)) : [];
}

function readPayloadTables($: CheerioAPI): TextTable[] {
  const entries = readPayloadEntries($);
  return entries
    .filter((entry) => v.is(v.object({ headerColumns: v.number(), bodyRows: v.number() }), entry))
    .map((tableEntry) => {
      // With the table as the root, the menus and Nuxt's own types are never revived.
      const table = v.parse(payloadTableSchema, unflatten(entries.with(0, tableEntry)));
      return [
        table.headerColumns.map(({ text }) => stripMarkup(text)),
        ...table.bodyRows.map((cells) =>
          cells.map(({ cellContent }) =>
            stripMarkup(cellContent.map(({ text }) => text).join(' ')),
          ),
        ),
      ];
    });
}

function readRenderedTables($: CheerioAPI): TextTable[] {
  return $('table')
    .toArray()
    .map((table) =>
      $('tr', table)
        .toArray()
        .map((row) => $('th, td', row).toArray())
        .map((cells) => cells.map((cell) => normalizeText($(cell).text()))),
    );
}

/** Returns the tables in the page's Nuxt payload, then those in its markup. */
export function readPageTables(html: string): TextTable[] {
  const $ = load(html);
  return [...readPayloadTables($), ...readRenderedTables($)];
}

/** Returns the text in the page's Nuxt payload and in its markup. */
export function readPageText(html: string): string {
  const $ = load(html);
  const payloadTexts = readPayloadEntries($).filter((entry) => typeof entry === 'string');
  $('script, style').remove();
  return [...payloadTexts.map(stripMarkup), normalizeText($.text())].join('\n');
}
