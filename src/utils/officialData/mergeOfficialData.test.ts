import { mergeOfficialData } from './mergeOfficialData';

function createData({
  validFrom = '2026-12-02',
  rateBasisPoints = 125,
  rateCheckedDate = '2027-01-10',
  cpiMonth = '2026-11',
  cpiValue = 101.4,
} = {}) {
  return {
    rateHistory: [{ validFrom, rateBasisPoints }],
    rateCheckedDate,
    cpiSeries: { '2025-12': { [cpiMonth]: cpiValue } },
  };
}

const marchRate = { validFrom: '2027-03-02', rateCheckedDate: '2027-03-01' };

test('newer server data replaces the bundled data', () => {
  const serverData = createData({ ...marchRate, cpiMonth: '2027-01' });
  expect(mergeOfficialData(createData(), serverData)).toEqual(serverData);
});

test('an app update replaces an older cache', () => {
  const bundledData = createData({ ...marchRate, cpiMonth: '2027-01' });
  expect(mergeOfficialData(bundledData, createData())).toEqual(bundledData);
});

test('the rate and the CPI are chosen independently', () => {
  expect(mergeOfficialData(createData({ cpiMonth: '2027-01' }), createData(marchRate))).toEqual(
    createData({ ...marchRate, cpiMonth: '2027-01' }),
  );
});

test('the later check wins between tables with the same newest row', () => {
  const serverData = createData({ rateCheckedDate: '2026-12-05' });
  expect(mergeOfficialData(createData(), serverData).rateCheckedDate).toBe('2027-01-10');
});

test('a correction on the server replaces bundled data of the same age', () => {
  const serverData = createData({ rateBasisPoints: 100, cpiValue: 101.5 });
  expect(mergeOfficialData(createData(), serverData)).toEqual(serverData);
});
