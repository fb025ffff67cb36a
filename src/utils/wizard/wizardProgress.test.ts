import {
  createDraftCase,
  createLease,
  createParties,
  createSignature,
  createSignedCase,
  createSignedTerms,
  TEST_DATE,
} from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { findFirstIncompleteStep } from './wizardProgress';

const partlySignedTerms = createSignedTerms({ signatures: [createSignature(), null] });

test.each([
  ['no lease', createDraftCase({ lease: null }), 'Lease'],
  ['an edited lease', createSignedCase({ formDrafts: { lease: { netRent: '2' } } }), 'Lease'],
  ['only a lease', createDraftCase(), 'Result'],
  ['no claim', createSignedCase({ lease: createLease({ leaseType: 'luxury' }) }), 'Result'],
  ['typed parties', createDraftCase({ formDrafts: { parties: {} } }), 'Parties'],
  ['stored parties', createDraftCase({ parties: createParties() }), 'Signatures'],
  ['a missing signature', createSignedCase({ signedTerms: partlySignedTerms }), 'Signatures'],
  ['a changed rent', createSignedCase({ lease: createLease({ netRentCents: 1e5 }) }), 'Signatures'],
  ['all signatures', createSignedCase(), 'Preview'],
])('a case with %s resumes at its first incomplete step', (_, rentCase, expectedStep) => {
  expect(findFirstIncompleteStep(rentCase, officialDataFixture, TEST_DATE)).toBe(expectedStep);
});
