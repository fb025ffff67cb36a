import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  createPaidCase,
} from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { createFiledCase } from '../../../test/fixtures/statusCases';
import { getNewestCpiMonth } from '../officialData/cpiSeries';
import { findRefilingOffers, hasRateDroppedAfter } from './findRefilingOffers';

const TODAY = '2027-03-02';
const drop = { validFrom: TODAY, rateBasisPoints: 100 };
const dataAfterDrop = {
  ...officialDataFixture,
  rateHistory: [...officialDataFixture.rateHistory, drop],
};

/** Its base month is the newest one and it has no flat costs, so only the rate counts. */
function createNoClaimCase(leaseChanges = {}, changes = {}) {
  const lease = createLease({
    netRentCents: 206_000,
    baseRateBasisPoints: 125,
    baseCpiMonth: getNewestCpiMonth(officialDataFixture.cpiSeries),
    costPercentPerYear: 0,
    checkedRateBasisPoints: 125,
    ...leaseChanges,
  });
  return createDraftCase({ lease, ...changes });
}

describe('findRefilingOffers', () => {
  test('offers nothing while the rate is unchanged', () => {
    const cases = [createDeliveredCase(), createDraftCase({ id: 'case-2' })];

    expect(findRefilingOffers(cases, officialDataFixture, TODAY)).toEqual([]);
  });

  test('calculates the saving of a lease that had no claim', () => {
    // One step is 3 / 103 of CHF 2060.
    expect(findRefilingOffers([createNoClaimCase()], dataAfterDrop, TODAY)).toMatchObject([
      { monthlySavingCents: 6000, hasSentRequest: false, hasOpenRequest: false },
    ]);
  });

  test('calculates from the agreed rent after an acceptance', () => {
    const offer = { newRentCents: 206_000, startDate: '2027-05-01' };
    const answer = { kind: 'accepted', receivedDate: '2027-01-20', offer };

    expect(
      findRefilingOffers([createDeliveredCase({ answer })], dataAfterDrop, TODAY),
    ).toMatchObject([
      {
        netRentCents: 206_000,
        monthlySavingCents: 6000,
        hasSentRequest: true,
        hasOpenRequest: false,
      },
    ]);
  });

  test('marks a saving that includes an open request', () => {
    expect(findRefilingOffers([createDeliveredCase()], dataAfterDrop, TODAY)).toMatchObject([
      { netRentCents: 215_000, hasOpenRequest: true },
    ]);
  });

  test.each([
    ['in conciliation', createFiledCase(), true],
    ['that lapsed', createDeliveredCase(), false],
  ])('marks a request %s after the filing deadline', (_, rentCase, hasOpenRequest) => {
    expect(findRefilingOffers([rentCase], dataAfterDrop, '2027-04-01')).toMatchObject([
      { hasOpenRequest },
    ]);
  });

  test('offers a self-sent request from before the drop', () => {
    const selfSentRequest = { sentDate: '2027-01-05', isRegistered: false, deliveredDate: null };
    const rentCase = createNoClaimCase({ checkedRateBasisPoints: 100 }, { selfSentRequest });

    expect(findRefilingOffers([rentCase], dataAfterDrop, TODAY)).toMatchObject([
      { hasSentRequest: true },
    ]);
  });

  test.each([
    [
      'a lease that was checked at the new rate',
      createNoClaimCase({ checkedRateBasisPoints: 100 }),
    ],
    [
      'a lease whose offsets exceed the step',
      createNoClaimCase({ baseCpiMonth: '2010-01', costPercentPerYear: 1 }),
    ],
    ['an excluded lease type', createNoClaimCase({ leaseType: 'stepped' })],
    ['a request that is being paid', createPaidCase({ paymentStatus: 'pending' })],
  ])('does not offer %s', (_, rentCase) => {
    expect(findRefilingOffers([rentCase], dataAfterDrop, TODAY)).toEqual([]);
  });

  test('offers a lease once, through its newest case', () => {
    const successorCase = createNoClaimCase({}, { id: 'case-2', previousCaseId: 'case-1' });

    expect(
      findRefilingOffers([createDeliveredCase(), successorCase], dataAfterDrop, TODAY),
    ).toMatchObject([{ rentCase: { id: 'case-2' } }]);
  });
});

describe('hasRateDroppedAfter', () => {
  const rise = { validFrom: '2027-06-02', rateBasisPoints: 125 };

  test.each([
    { name: 'a later drop', rows: [drop], date: '2025-09-02', expected: true },
    { name: 'the known drop', rows: [drop], date: TODAY, expected: false },
    {
      name: 'a drop that a rise has undone',
      rows: [drop, rise],
      date: '2025-09-02',
      expected: false,
    },
  ])('is $expected for $name', ({ rows, date, expected }) => {
    expect(hasRateDroppedAfter([...officialDataFixture.rateHistory, ...rows], date)).toBe(expected);
  });
});
