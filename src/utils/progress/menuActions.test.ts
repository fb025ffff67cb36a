import {
  createReturnedCase,
  createSelfSentCase,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { getMenuActions } from './menuActions';

test.each([
  ['draft', ['openHelp', 'deleteCase']],
  ['failed', ['recordSelfSent', 'openHelp', 'deleteCase']],
  ['queued', ['openHelp', 'closeCase', 'deleteCase']],
  ['noAnswer', ['recordFiling', 'openHelp', 'closeCase', 'deleteCase']],
  ['filingMissed', ['recordAnswer', 'recordFiling', 'openHelp', 'closeCase', 'deleteCase']],
  ['filed', ['recordAnswer', 'openHelp', 'closeCase', 'deleteCase']],
  ['accepted', ['startNewRequest', 'openHelp', 'closeCase', 'deleteCase']],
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
