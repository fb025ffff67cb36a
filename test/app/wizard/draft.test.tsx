import { screen } from '@testing-library/react-native';
import { calculateCaseClaim } from '../../../src/utils/claim/calculateCaseClaim';
import {
  createDraftCase,
  createPaidCase,
  createSignedCase,
  createSignedTerms,
  TEST_DATE,
} from '../../fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import {
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { enterLease, fillField, openStep, pressControl, RENT_LABEL } from './wizardSteps';

async function resumeAfterRestart(platform) {
  await restartApp(platform);
  await pressControl(/Not sent yet/);
  await pressControl('Continue');
}

test('a check that is left without an entry stores no case', async () => {
  const platform = await renderApp();
  await pressControl('Check your claim');
  await pressControl('Show my result');

  await pressControl('Close');

  expect(await readStoredCases(platform)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Check your claim' })).toBeOnTheScreen();
});

test('the first keystroke survives a kill', async () => {
  const platform = await renderApp();
  await pressControl('Check your claim');
  await fillField(RENT_LABEL, '2');

  await resumeAfterRestart(platform);

  expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('2');
});

test('a submitted lease resumes at the result, from which Back opens the lease', async () => {
  const platform = await renderApp();
  await enterLease();
  await pressControl('Show my result');

  await resumeAfterRestart(platform);
  expect(getCurrentRouteName()).toBe('Result');
  await pressControl('Back');

  expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('2’150');
});

test('half-typed parties survive a kill', async () => {
  const platform = await openStep('Parties', createDraftCase());
  await fillField('Your full name', 'Anna Mu');
  await fillField('Rented home: Postcode', '8004');

  await resumeAfterRestart(platform);

  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Anna Mu');
  expect(screen.getByLabelText('Rented home: Town')).toHaveDisplayValue('Zürich');
});

test('a failed first write keeps the entries on screen and is made up for on submit', async () => {
  const platform = await renderApp();
  const setValue = jest.spyOn(platform.keyValueStore, 'setValue');
  setValue.mockRejectedValue(new Error('ENOSPC'));
  await enterLease();
  await pressControl('Show my result');
  expect(screen.getByText(/could not save this/)).toBeOnTheScreen();
  expect(getCurrentRouteName()).toBe('Lease');

  setValue.mockRestore();
  await pressControl('Show my result');

  expect(getCurrentRouteName()).toBe('Result');
});

test.each([
  ['Result', /^Write my letter/],
  ['Parties', 'Next'],
])('an unchanged %s step leads back to the preview', async (step, buttonName) => {
  await openStep(step, createSignedCase());

  await pressControl(buttonName);

  expect(getCurrentRouteName()).toBe('Preview');
});

test('a changed party asks for new signatures', async () => {
  await openStep('Parties', createSignedCase());
  await fillField('Landlord: No.', '5');

  await pressControl('Next');

  expect(getCurrentRouteName()).toBe('Signatures');
});

test.each(['Lease', 'Result', 'Parties'])('a paid request leaves the %s step', async (step) => {
  await openStep(step, createPaidCase());

  expect(getCurrentRouteName()).toBe('CaseDetail');
});

test('a self-sent request is calculated for its own day and sells no letter', async () => {
  const selfSentRequest = { sentDate: '2026-12-18', isRegistered: false, deliveredDate: null };

  await openStep('Result', createDraftCase({ selfSentRequest }));

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Lower rent from 1 April 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/Write my letter|A-Post/)).toBeNull();
});

test('a signed self-sent request returns to its case instead of a preview', async () => {
  const selfSentRequest = { sentDate: '2027-01-08', isRegistered: false, deliveredDate: null };
  const rentCase = createSignedCase({ selfSentRequest });
  rentCase.signedTerms = createSignedTerms({
    claim: calculateCaseClaim(rentCase, officialDataFixture, TEST_DATE).claim,
  });
  await openStep('Parties', rentCase);

  await pressControl('Next');

  expect(getCurrentRouteName()).toBe('CaseDetail');
});

test('a new request after a returned one is prefilled and passes through the parties', async () => {
  const returnedCase = createPaidCase({
    mailingStatus: 'returned',
    returnReason: 'wrongAddress',
    sentDate: '2027-01-11',
    endedDate: '2027-01-14',
  });
  await renderApp({ cases: [returnedCase], now: '2027-01-15' });
  await openScreen('CaseDetail', { caseId: returnedCase.id });

  await pressControl('Start a new request');
  expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('2’150');
  await pressControl('Show my result');
  await pressControl(/^Write my letter/);

  expect(screen.getByLabelText('Landlord: Street')).toHaveDisplayValue('Marktgasse');
});
