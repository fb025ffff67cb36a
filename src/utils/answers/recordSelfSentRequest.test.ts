import { createSignature, createSignedCase } from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { statusCases } from '../../../test/fixtures/statusCases';
import { getCurrentTerms } from '../signature/signedTerms';
import { recordSelfSentRequest } from './recordSelfSentRequest';

const TODAY = '2027-02-10';
const request = { sentDate: '2027-01-20', isRegistered: false, deliveredDate: null };
const unsignedCase = createSignedCase({ selfSentRequest: request, signedTerms: null });
const signedTerms = {
  ...getCurrentTerms(unsignedCase, officialDataFixture, TODAY),
  signatures: [createSignature(), createSignature()],
};

function getTermsAfterChange(rentCase, sentDate) {
  return recordSelfSentRequest(rentCase, { ...request, sentDate }, officialDataFixture, TODAY)
    .signedTerms;
}

test('a date in the next month moves the effective date and asks for new signatures', () => {
  expect(signedTerms.claim.effectiveDate).toBe('2027-05-01');
  expect(getTermsAfterChange({ ...unsignedCase, signedTerms }, '2027-02-03')).toMatchObject({
    claim: { effectiveDate: '2027-06-01' },
    signatures: [null, null],
  });
});

test('a date that changes no figure keeps the signatures', () => {
  expect(getTermsAfterChange({ ...unsignedCase, signedTerms }, '2027-01-21')).toBe(signedTerms);
});

test('a refunded letter that the tenant posts keeps its terms', () => {
  const { rentCase } = statusCases.failed;
  expect(getTermsAfterChange(rentCase, '2027-02-03')).toBe(rentCase.signedTerms);
});
