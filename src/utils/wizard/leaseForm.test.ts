import * as v from 'valibot';
import { createLease, TEST_DATE } from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { getClaimBasis } from '../claim/calculateCaseClaim';
import { defaultLeaseTerms } from '../claim/leasePrefill';
import { createLeaseFormSchema, createLeaseValues } from './leaseForm';

const basis = getClaimBasis(null, officialDataFixture, TEST_DATE);

function parseLease(changes, lease = createLease({ isBaseRateConfirmed: false })) {
  const values = { ...createLeaseValues(lease, officialDataFixture), ...changes };
  return v.safeParse(createLeaseFormSchema(basis), values, { abortPipeEarly: true });
}

test.each([
  {},
  { isBaseRateConfirmed: false },
  { netRentCents: 215_050, baseCpiMonth: '2022-03', noticeDate: '2024-03-12' },
  { leaseType: 'indexed', firstTerminationDate: '2029-06-30' },
])('a stored lease with %j is submitted unchanged', (changes) => {
  const lease = createLease({ ...defaultLeaseTerms, ...changes, checkedRateBasisPoints: 125 });

  expect({ ...defaultLeaseTerms, ...parseLease({}, lease).output }).toEqual(lease);
});

test.each([{ netRent: '200' }, { netRent: '20000' }, { lastAdjustmentDate: '2028-05-10' }])(
  'the limit %j is accepted',
  (changes) => {
    expect(parseLease(changes).success).toBe(true);
  },
);

test.each([
  [{ netRent: '199.95' }, ['rentTooLow']],
  [{ netRent: '20000.05' }, ['rentTooHigh']],
  [{ lastAdjustmentDate: '2028-05-11' }, ['dateTooLate']],
  [{ lastAdjustmentDate: '1966-09-30', chosenRate: 400 }, ['dateTooEarly']],
  [{ lastAdjustmentDate: '2008-09-09' }, ['rateMissing']],
  [{ noticeDate: '2024-07-02' }, ['noticeDateTooLate']],
  [{ lastAdjustmentDate: '2027-07-01', noticeDate: '2027-01-11' }, ['noticeDateTooLate']],
  [{ netRent: '', leaseType: 'minimumTerm' }, ['empty', 'termEndMissing']],
])('%j is refused with %j', (changes, expectedErrors) => {
  expect(parseLease(changes).issues.map((issue) => issue.message)).toEqual(expectedErrors);
});

test('an ordinary lease drops a first termination date that was typed before', () => {
  expect(parseLease({ firstTerminationDate: '2029-06-30' }).output.firstTerminationDate).toBeNull();
});
