import writeExcelFile, { type Row } from 'write-excel-file/node';
import type { CpiSeries } from '../../../src/utils/officialData/officialDataSchema';

export const ORDER_NUMBER = 'cc-d-05.02.08';
export const ASSETS_PATH = '/hub/api/dam/assets';
export const CURRENT_ASSET_ID = 2;

/** Like the real listing, it also holds a superseded edition. */
export function renderAssetListing(baseUrl: string) {
  const createAsset = (damId: number, lifecycleGroup: string) => ({
    ids: { damId },
    bfs: { lifecycleGroup },
    shop: { orderNr: ORDER_NUMBER },
    links: [
      { rel: 'self', href: `${baseUrl}${ASSETS_PATH}/${damId}` },
      { rel: 'master', href: `${baseUrl}${ASSETS_PATH}/${damId}/master`, format: 'xlsx' },
    ],
  });
  const data = [createAsset(1, 'NON_CURRENT'), createAsset(CURRENT_ASSET_ID, 'CURRENT')];
  return { total: data.length, skip: 0, data };
}

export function createMonthCell(month: string) {
  return { type: Date, value: new Date(`${month}-01T00:00:00Z`), format: 'mm.yyyy' };
}

/** Wraps `tableRows` in the title rows, the footer and the sheet order of the BFS workbook. */
export function renderWorkbook(tableRows: Row[]): Promise<Buffer> {
  const titleRows = [['Landesindex der Konsumentenpreise'], ['Indexierungstabelle'], ['Basen']];
  return writeExcelFile([
    { sheet: 'Index_y', data: [['Jahresdurchschnitte']] },
    { sheet: 'Index_m', data: [...titleRows, ...tableRows, [null], [null, 'Quelle: LIK']] },
  ]).toBuffer();
}

/** The rest of the last year has dates and empty cells, as in the real workbook. */
export function renderCpiWorkbook(series: CpiSeries, hasHeader = true): Promise<Buffer> {
  const baseMonths = Object.keys(series).sort();
  const publishedMonths = Object.values(series).flatMap((values) => Object.keys(values));
  const years = [...new Set(publishedMonths.map((month) => month.slice(0, 4)))].sort();
  const months = years.flatMap((year) =>
    Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`),
  );
  const header = ['Datum / Date', ...baseMonths.map(createMonthCell), '% m-1', '% m-12'];
  const bodyRows = months.map((month) => [
    createMonthCell(month),
    ...baseMonths.map((baseMonth) => series[baseMonth]?.[month] ?? null),
  ]);
  return renderWorkbook(hasHeader ? [header, ...bodyRows] : bodyRows);
}
