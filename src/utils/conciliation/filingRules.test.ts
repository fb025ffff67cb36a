import {
  createLetter,
  createParties,
  createSignedCase,
  deliveredOrderState,
} from '../../../test/fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  createPhotos,
  FILING_DATE,
  signFiling,
} from '../../../test/fixtures/conciliationFixtures';
import { getCaseDeadlines } from '../case/caseDeadlines';
import { buildPrintedFiling } from './buildPrintedFiling';
import { changeConciliation } from './changeConciliation';
import { getFiling } from './filing';
import { canMailConciliation, getFilingTiming, listMissingItems } from './filingRules';
import { getFilingSignatures } from './filingSignatures';

const refusal = { kind: 'refused', receivedDate: '2027-01-20', reason: 'costs' };
const nonSigningTenant = {
  tenantIndex: 1,
  address: { ...createParties().rentalAddress, name: 'Luca Muster' },
};

function getTiming(rentCase, today) {
  return getFilingTiming(rentCase, getCaseDeadlines(rentCase), today);
}

// Posted on 11 January and delivered on the 12th: the answer is due on 11 February, the filing on 12 March.
test.each([
  ['2027-02-11', 'tooEarly', false],
  ['2027-02-12', 'inTime', true],
  ['2027-03-04', 'inTime', true],
  ['2027-03-05', 'inTime', false],
  ['2027-03-12', 'inTime', false],
  ['2027-03-13', 'mayStillBeInTime', false],
  ['2027-03-26', 'mayStillBeInTime', false],
  ['2027-03-27', 'missed', false],
])('after silence, %s is %s and mailing is %s', (today, expectedTiming, expectedCanMail) => {
  expect(getTiming(createFilingCase(), today)).toBe(expectedTiming);
  expect(canMailConciliation(createFilingCase(), today)).toBe(expectedCanMail);
});

test.each([
  ['2027-01-20', 'inTime'],
  ['2027-02-19', 'inTime'],
  ['2027-02-20', 'mayStillBeInTime'],
])('after a refusal on 20 January, %s is %s', (today, expectedTiming) => {
  expect(getTiming(createFilingCase({}, { answer: refusal }), today)).toBe(expectedTiming);
});

test('a posted filing stays filed after the deadline', () => {
  expect(getTiming(createFilingCase({ postedDate: FILING_DATE }), '2027-06-01')).toBe('filed');
});

test('a hearing date proves a filing whose day of posting was not recorded', () => {
  expect(getTiming(createFilingCase({ hearingDate: '2027-06-08' }), '2027-06-01')).toBe('filed');
});

test.each([
  ['4051', 'Basel', false, 2],
  ['6300', 'Zug', false, 4],
  ['6003', 'Luzern', false, 2],
  ['4410', 'Liestal', true, 2],
])(
  'in %s %s mailing is %s and the filing has %i sets',
  (postcode, city, expectedCanMail, expectedSetCount) => {
    const rentCase = createFilingCase({}, { parties: createPartiesInTown(postcode, city) });
    expect(canMailConciliation(rentCase, FILING_DATE)).toBe(expectedCanMail);
    expect(getFiling(rentCase).setCount).toBe(expectedSetCount);
  },
);

test('a co-tenant who will not sign leaves the claimants and gets a set', () => {
  expect(getFiling(createFilingCase({ nonSigningTenant }))).toMatchObject({
    claimantNames: ['Anna Muster'],
    setCount: 3,
  });
});

test('a bundle of more than 80 pages is not mailed', () => {
  const rentCase = createFilingCase({ nonSigningTenant, photos: createPhotos('lease', 10) });
  const addReminders = (count) => ({
    ...rentCase,
    letters: [
      ...rentCase.letters,
      ...Array(count).fill(createLetter({ kind: 'reminder' }, deliveredOrderState)),
    ],
  });
  expect(canMailConciliation(addReminders(13), FILING_DATE)).toBe(true);
  expect(canMailConciliation(addReminders(14), FILING_DATE)).toBe(false);
});

test('only letters that were sent are enclosed', () => {
  const rentCase = createFilingCase();
  const letters = [
    createLetter({ idempotencyKey: 'failed' }, { mailingStatus: 'failed' }),
    ...rentCase.letters,
    createLetter({ kind: 'reminder' }, deliveredOrderState),
    createLetter({ kind: 'docRequest' }),
    createLetter({ kind: 'conciliation' }, { ...deliveredOrderState, mailingStatus: 'returned' }),
  ];
  const fileNames = getFiling({ ...rentCase, letters }).enclosures.flatMap(
    ({ fileName }) => fileName ?? [],
  );
  expect(fileNames).toEqual(['key-request.pdf', 'key-reminder.pdf']);
});

test('listMissingItems names everything that a self-sent case with only a manager lacks', () => {
  const parties = {
    ...createPartiesInTown('6900', 'Lugano'),
    landlord: null,
    propertyManager: createParties().landlord,
  };
  const selfSentRequest = { sentDate: '2027-01-11', isRegistered: false, deliveredDate: null };
  expect(listMissingItems(getFiling(createSignedCase({ parties, selfSentRequest })))).toEqual([
    'authority',
    'landlord',
    'phoneNumber',
    'lease',
    'ownRequest',
  ]);
});

describe('signatures of a filing', () => {
  const signedCase = signFiling(createFilingCase());

  test('are not taken from the request', () => {
    expect(getFilingSignatures(createFilingCase())).toEqual([null, null]);
  });

  test('stay when a photo is added', () => {
    expect(
      getFilingSignatures(changeConciliation(signedCase, { photos: createPhotos('lease', 1) })),
    ).not.toContain(null);
  });

  test.each([
    ['the landlord', changeConciliation(signedCase, { landlord: nonSigningTenant.address })],
    ['the answer', { ...signedCase, answer: refusal }],
  ])('are asked for again when %s changes', (_description, changedCase) => {
    expect(getFilingSignatures(changedCase)).toEqual([null, null]);
  });

  test('are left off a filing for printing', () => {
    expect(
      buildPrintedFiling(signedCase, FILING_DATE).signers.map(({ signature }) => signature),
    ).toEqual([null, null]);
  });
});

test.each([
  ['prepared early', null, '2027-01-20', '12.\u00a0Februar 2027'],
  ['printed in time', null, '2027-02-20', '20.\u00a0Februar 2027'],
  ['printed again', '2027-02-15', '2027-04-01', '15.\u00a0Februar 2027'],
])('a filing that is %s has the right date', (_description, postedDate, today, expectedDate) => {
  expect(buildPrintedFiling(createFilingCase({ postedDate }), today).dateLine).toBe(
    `St. Gallen, ${expectedDate}`,
  );
});
