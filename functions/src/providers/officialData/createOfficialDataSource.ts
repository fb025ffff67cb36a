import type { OfficialDataSource } from '../../services/officialData/OfficialDataSource';
import { downloadFile } from './downloadFile';
import { CPI_ORDER_NUMBER, findCpiWorkbookUrl } from './findCpiWorkbookUrl';
import { parseCpiWorkbook } from './parseCpiWorkbook';
import { parseCurrentRatePage } from './parseCurrentRatePage';
import { parseReferenceRatePage } from './parseReferenceRatePage';

const RATE_HISTORY_PATH = '/de/entwicklung-referenzzinssatz-und-durchschnittszinssatz';
const CURRENT_RATE_PATH = '/de/referenzzinssatz';
const CPI_LISTING_PATH = `/hub/api/dam/assets?orderNr=${CPI_ORDER_NUMBER}`;
/** The workbook has about 120 KB. A BWO page, with the site's menus, has several times that. */
const MAX_BYTE_COUNT = 5_000_000;

/** Reads the pages of the Federal Office for Housing and the workbook of the Statistical Office. */
export function createOfficialDataSource({
  bwoBaseUrl = 'https://www.bwo.admin.ch',
  bfsBaseUrl = 'https://dam-api.bfs.admin.ch',
  timeoutMs = 20_000,
  retryDelayMs = 2_000,
} = {}): OfficialDataSource {
  const limits = { timeoutMs, retryDelayMs, maxByteCount: MAX_BYTE_COUNT };
  const downloadText = async (url: string) => (await downloadFile(url, limits)).toString('utf8');

  return {
    async fetchRateTable() {
      return parseReferenceRatePage(await downloadText(bwoBaseUrl + RATE_HISTORY_PATH));
    },
    async fetchCurrentRateBasisPoints() {
      return parseCurrentRatePage(await downloadText(bwoBaseUrl + CURRENT_RATE_PATH));
    },
    async fetchCpiSeries() {
      const listingJson = await downloadText(bfsBaseUrl + CPI_LISTING_PATH);
      const workbookUrl = findCpiWorkbookUrl(listingJson, bfsBaseUrl);
      return parseCpiWorkbook(await downloadFile(workbookUrl, limits));
    },
  };
}
