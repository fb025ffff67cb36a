import * as v from 'valibot';
import { isoDateSchema, type IsoDate } from '../../../../src/utils/dates/isoDate';
import type { PublishedRateRow } from '../../services/officialData/OfficialDataSource';
import { readPageTables } from './bwoPage';
import { parseBasisPoints } from './parseBasisPoints';

const RATE_HEADER = /referenzzinssatz/i;
const VALID_FROM_HEADER = /gültig ab/i;
const AVERAGE_RATE_HEADER = /durchschnittszinssatz/i;

function parseSwissDate(text: string): IsoDate {
  const [, day = '', month = '', year = ''] = /^(\d\d?)\.(\d\d?)\.(\d{4})[\s*]*$/.exec(text) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!v.is(isoDateSchema, date)) throw new Error(`"${text}" is not a date as DD.MM.YYYY`);
  return date;
}

function hasRateHeader([header = []]: string[][]): boolean {
  return [RATE_HEADER, VALID_FROM_HEADER, AVERAGE_RATE_HEADER].every((pattern) =>
    header.some((title) => pattern.test(title)),
  );
}

/**
 * Returns the rows of BWO's history page in ascending order of `validFrom`. Throws if the page
 * has no rate table or a row is unreadable: skipping a row could hide a new rate.
 */
export function parseReferenceRatePage(html: string): PublishedRateRow[] {
  const [header, ...bodyRows] = readPageTables(html).find(hasRateHeader) ?? [];
  // Footnotes are rows with a single filled cell.
  const dataRows = bodyRows.filter((cells) => cells.filter(Boolean).length > 1);
  if (!header || dataRows.length === 0) throw new Error('The page has no reference rate table');

  const getCell = (cells: string[], pattern: RegExp) =>
    cells[header.findIndex((title) => pattern.test(title))] ?? '';
  return dataRows
    .map((cells) => ({
      validFrom: parseSwissDate(getCell(cells, VALID_FROM_HEADER)),
      rateBasisPoints: parseBasisPoints(getCell(cells, RATE_HEADER)),
      averageRateBasisPoints: parseBasisPoints(getCell(cells, AVERAGE_RATE_HEADER)),
    }))
    .sort((first, second) => first.validFrom.localeCompare(second.validFrom));
}
