import { describe, expect, test } from 'vitest';
import {
  createMonthCell,
  renderAssetListing,
  renderCpiWorkbook,
  renderWorkbook,
} from '../../../dev/fakes/officialData/renderBfsFiles';
import {
  renderCurrentRatePage,
  renderTablePage,
} from '../../../dev/fakes/officialData/renderBwoPages';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { findCpiWorkbookUrl } from '../../src/providers/officialData/findCpiWorkbookUrl';
import { parseCpiWorkbook } from '../../src/providers/officialData/parseCpiWorkbook';
import { parseCurrentRatePage } from '../../src/providers/officialData/parseCurrentRatePage';
import { parseReferenceRatePage } from '../../src/providers/officialData/parseReferenceRatePage';

describe('parseReferenceRatePage', () => {
  const cells = ['1,25 %', '02.09.2025', '1,37 %', '30.06.2025'];
  const expectedRow = {
    validFrom: '2025-09-02',
    rateBasisPoints: 125,
    averageRateBasisPoints: 137,
  };

  test.each([
    ['1,25 %', 125],
    ['1,5 %', 150],
    ['3 %', 300],
    ['2,5 % *', 250],
    ['0.75%', 75],
    ['<strong>1,25&nbsp;%</strong>', 125],
  ])('reads the rate %s', (text, expectedBasisPoints) => {
    const [row] = parseReferenceRatePage(renderTablePage([cells.with(0, text)]));
    expect(row?.rateBasisPoints).toBe(expectedBasisPoints);
  });

  test('skips footnotes and returns the oldest row first', () => {
    const olderCells = ['1,5 %', '03.06.2025', '1,44 %', '31.03.2025'];
    expect(parseReferenceRatePage(renderTablePage([cells, ['* Fussnote'], olderCells]))).toEqual([
      { validFrom: '2025-06-03', rateBasisPoints: 150, averageRateBasisPoints: 144 },
      expectedRow,
    ]);
  });

  test('finds columns by their header', () => {
    const header = ['Stichtag', 'Durchschnitts&shy;zinssatz', 'Gültig ab', 'Referenzzinssatz'];
    expect(parseReferenceRatePage(renderTablePage([cells.toReversed()], header))).toEqual([
      expectedRow,
    ]);
  });

  test('ignores dangling references outside the table', () => {
    const html = renderTablePage([cells]).replace(/"serverRendered":\d+/, '"menu":99999');
    expect(parseReferenceRatePage(html)).toEqual([expectedRow]);
  });

  test('reads a rendered table, after an unrelated one', () => {
    const html = `<table><tr><th>Kontakt</th></tr></table>
      <table><tr><th>Referenzzinssatz</th><th>gültig ab </th><th>Durchschnittszinssatz</th></tr>
      <tr><td><p><strong>1,25 %</strong></p></td><td>02.09.2025</td><td>1,37 %</td></tr></table>`;
    expect(parseReferenceRatePage(html)).toEqual([expectedRow]);
  });

  test.each([
    ['an empty page', '', 'no reference rate table'],
    ['a table without rows', renderTablePage([]), 'no reference rate table'],
    ['a cut payload', renderTablePage([cells]).slice(0, -100), 'JSON'],
    ['a placeholder rate', renderTablePage([cells.with(0, 'folgt')]), 'not a percentage'],
    ['an empty rate', renderTablePage([cells.with(0, '')]), 'not a percentage'],
    ['a third decimal', renderTablePage([cells.with(0, '1,255 %')]), 'not a percentage'],
    ['an impossible date', renderTablePage([cells.with(1, '31.09.2025')]), 'not a date'],
  ])('throws on %s', (_description, html, expectedMessage) => {
    expect(() => parseReferenceRatePage(html)).toThrow(expectedMessage);
  });
});

describe('parseCurrentRatePage', () => {
  test.each([
    ['the payload', renderCurrentRatePage(125)],
    ['the markup', '<h2>Aktueller Referenzzinssatz:&nbsp;<b>1,25 %</b></h2><p>zuvor 1,5 %</p>'],
  ])('reads the rate from %s', (_description, html) => {
    expect(parseCurrentRatePage(html)).toBe(125);
  });

  test.each([
    ['no rate', '<h1>Wartung</h1>'],
    ['two rates', `${renderCurrentRatePage(125)}<p>Aktueller Referenzzinssatz: 1%</p>`],
  ])('throws on a page with %s', (_description, html) => {
    expect(() => parseCurrentRatePage(html)).toThrow('The page names');
  });
});

describe('parseCpiWorkbook', () => {
  const createHeader = (...baseMonths: string[]) => [
    'Datum / Date',
    ...baseMonths.map(createMonthCell),
    '% m-1',
  ];

  test('reads every base and month of a full workbook', async () => {
    const { cpiSeries } = officialDataFixture;
    expect(await parseCpiWorkbook(await renderCpiWorkbook(cpiSeries))).toEqual(cpiSeries);
  });

  test('reads a future base, rounds float noise and omits unpublished months', async () => {
    const workbook = await renderWorkbook([
      createHeader('1939-08', '2025-12', '2030-12'),
      [createMonthCell('2030-11'), 850.1, 104.30000000000001, null, 0.1],
      [createMonthCell('2030-12'), 850.9, 104.39999999999999, 100, 0.1],
      [createMonthCell('2031-01'), null, null, null, null],
    ]);
    expect(await parseCpiWorkbook(workbook)).toEqual({
      '2025-12': { '2030-11': 104.3, '2030-12': 104.4 },
      '2030-12': { '2030-12': 100 },
    });
  });

  const baseRow = [createMonthCell('2025-12'), 100, 100];
  test.each([
    ['text in a value cell', [createHeader('2025-12'), baseRow.with(1, '100.0 p')], 'not a number'],
    [
      'a duplicate month',
      [createHeader('2025-12'), baseRow, baseRow],
      'Month 2025-12 occurs twice',
    ],
    [
      'a duplicate base',
      [createHeader('2025-12', '2025-12'), baseRow],
      'Base 2025-12 occurs twice',
    ],
    ['a header without bases', [createHeader(), baseRow], 'no index values'],
  ])('rejects %s', async (_description, rows, expectedMessage) => {
    await expect(parseCpiWorkbook(await renderWorkbook(rows))).rejects.toThrow(expectedMessage);
  });
});

describe('findCpiWorkbookUrl', () => {
  const baseUrl = 'https://bfs.example';

  test('selects the current edition of exactly this order number', () => {
    const { data } = renderAssetListing(baseUrl);
    const otherAsset = { ...data[1], shop: { orderNr: 'cc-d-05.02.08.01' }, links: [] };
    expect(findCpiWorkbookUrl(JSON.stringify({ data: [otherAsset, ...data] }), baseUrl)).toBe(
      'https://bfs.example/hub/api/dam/assets/2/master',
    );
  });

  test('refuses a link to another origin', () => {
    const listingJson = JSON.stringify(renderAssetListing('https://other.example'));
    expect(() => findCpiWorkbookUrl(listingJson, baseUrl)).toThrow('differs');
  });
});
