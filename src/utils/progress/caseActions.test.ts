import { createDeliveredCase } from '../../../test/fixtures/caseFixtures';
import {
  createReturnedCase,
  createSelfSentCase,
  partialAnswer,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { getCaseActions, getMenuActions } from './caseActions';

test.each([
  ['draft', ['openHelp', 'deleteCase']],
  ['failed', ['recordSelfSent', 'openHelp', 'deleteCase']],
  ['queued', ['openHelp', 'closeCase', 'deleteCase']],
  ['noAnswer', ['recordFiling', 'openHelp', 'closeCase', 'deleteCase']],
  ['filingMissed', ['recordAnswer', 'recordFiling', 'openHelp', 'closeCase', 'deleteCase']],
  ['filed', ['recordAnswer', 'openHelp', 'closeCase', 'deleteCase']],
  ['closed', ['openHelp', 'deleteCase']],
])('the menu for %s holds %j', (status, expectedActions) => {
  expect(getMenuActions({ ...statusCases[status], status })).toEqual(expectedActions);
});

test('a returned request can still be replaced after the response deadline', () => {
  const summary = { rentCase: createReturnedCase('unknown'), status: 'noAnswer' };
  expect(getMenuActions(summary)).toContain('startNewRequest');
});

test('a self-sent request can be corrected', () => {
  const summary = { rentCase: createSelfSentCase(), status: 'awaitingResponse' };
  expect(getMenuActions(summary)).toContain('editSelfSent');
});

test('an offer can still be accepted after the filing deadline', () => {
  const rentCase = createDeliveredCase({ answer: partialAnswer });
  expect(getCaseActions({ rentCase, status: 'filingMissed' })).toEqual([
    'checkOffer',
    'startNewRequest',
  ]);
});
