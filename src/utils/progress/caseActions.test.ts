import { createDeliveredCase } from '../../../test/fixtures/caseFixtures';
import { partialAnswer } from '../../../test/fixtures/statusCases';
import { getCaseActions } from './caseActions';

test('an offer can still be accepted after the filing deadline', () => {
  const rentCase = createDeliveredCase({ answer: partialAnswer });
  expect(getCaseActions({ rentCase, status: 'filingMissed' })).toEqual([
    'checkOffer',
    'startNewRequest',
  ]);
});
