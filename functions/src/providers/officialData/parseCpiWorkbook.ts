import { readSheet } from 'read-excel-file/node';
import type { YearMonth } from '../../../../src/utils/dates/isoDate';
import type { CpiSeries } from '../../../../src/utils/officialData/officialDataSchema';

const SHEET_NAME = 'Index_m';
const HEADER_PATTERN = /^\s*Datum\b/;
/** The workbook also continues the bases of 1914 and 1939, which no calculation needs. */
const OLDEST_BASE_MONTH = '1966-09';

/** The library returns Excel dates as midnight UTC. */
function readMonth(cell: unknown): YearMonth | null {
  return cell instanceof Date ? cell.toISOString().slice(0, 7) : null;
}

function readBaseColumn(rows: unknown[][], columnIndex: number, baseMonth: YearMonth) {
  const values: Record<YearMonth, number> = {};
  for (const row of rows) {
    const month = readMonth(row[0]);
    const cell = row[columnIndex] ?? null;
    if (month === null || cell === null) continue;
    if (typeof cell !== 'number') {
      throw new Error(`The value of ${month} on base ${baseMonth} is not a number`);
    }
    if (month in values) throw new Error(`Month ${month} occurs twice on base ${baseMonth}`);
    // BFS publishes one decimal. Further digits are floating-point noise.
    values[month] = Math.round(cell * 10) / 10;
  }
  return values;
}

/** Returns the values of the BFS indexation table by index base month, then by month. */
export async function parseCpiWorkbook(buffer: Uint8Array): Promise<CpiSeries> {
  const rows: unknown[][] = await readSheet(Buffer.from(buffer), SHEET_NAME);
  const header = rows.find(([title]) => typeof title === 'string' && HEADER_PATTERN.test(title));
  if (!header) throw new Error(`Sheet ${SHEET_NAME} has no header row`);

  const series: CpiSeries = {};
  // Columns are found by their header, because each new base shifts them.
  for (const [columnIndex, title] of header.entries()) {
    const baseMonth = readMonth(title);
    if (baseMonth === null || baseMonth < OLDEST_BASE_MONTH) continue;
    if (baseMonth in series) throw new Error(`Base ${baseMonth} occurs twice in the header row`);
    const values = readBaseColumn(rows, columnIndex, baseMonth);
    if (Object.keys(values).length > 0) series[baseMonth] = values;
  }
  if (Object.keys(series).length === 0) throw new Error(`Sheet ${SHEET_NAME} has no index values`);
  return series;
}
