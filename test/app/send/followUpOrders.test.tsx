import { fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase, createLetter, pendingOrderState } from '../../fixtures/caseFixtures';
import {
  createFilingCase,
  createPhotos,
  FILING_DATE,
  signFiling,
} from '../../fixtures/conciliationFixtures';
import {
  flushEffects,
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
} from '../support/renderApp';
import { getCalls, openPaymentPage, pressButton, waitForRoute } from './sendSteps';

const signedFilingCase = signFiling(createFilingCase({ photos: createPhotos('lease', 1) }));

async function openReminderPreview() {
  const platform = await renderApp({ cases: [createDeliveredCase()], now: FILING_DATE });
  await openScreen('Preview', { caseId: 'case-1', letterKind: 'reminder' });
  return platform;
}

async function saveStreet(street) {
  fireEvent.changeText(screen.getByLabelText('Landlord: Street'), street);
  await flushEffects();
  await pressButton('Save');
}

/** Opens a case that has an open payment page for a letter of `kind`, and continues the payment. */
async function continuePayment(rentCase, kind) {
  const letters = [...rentCase.letters, createLetter({ kind }, pendingOrderState)];
  await renderApp({ cases: [{ ...rentCase, letters }], now: FILING_DATE });
  await openScreen('CaseDetail', { caseId: 'case-1' });
  await pressButton('Continue to payment');
}

test('a reminder whose address is rejected is sent to the corrected address', async () => {
  const platform = await openReminderPreview();
  platform.serverApi.draftRejection = 'addressRejected';
  await pressButton(/Pay & Send/);
  platform.serverApi.draftRejection = null;

  await pressButton('Correct the address');
  await saveStreet('Neugasse');
  await openPaymentPage();

  expect(getCalls(platform, 'createMailing')).toMatchObject([
    { request: { recipientAddress: { street: 'Marktgasse' } } },
    { request: { recipientAddress: { street: 'Neugasse' } } },
  ]);
});

test('a changed recipient leaves the request as it was sent', async () => {
  const platform = await openReminderPreview();

  await pressButton(/^Change/);
  await saveStreet('Neugasse');

  expect(screen.getByText('Muster Immobilien AG, Neugasse 3, 9000 St. Gallen')).toBeOnTheScreen();
  const [{ letters }] = await readStoredCases(platform);
  expect(letters).toEqual(createDeliveredCase().letters);
});

test('a filing edited after its payment page was opened needs new signatures', async () => {
  const conciliation = { ...signedFilingCase.conciliation, phoneNumber: '079 111 11 11' };

  await continuePayment({ ...signedFilingCase, conciliation }, 'conciliation');

  await waitForRoute('ConciliationSignatures');
});

test('an unpaid filing is no longer offered once the tenant has posted it', async () => {
  const conciliation = { ...signedFilingCase.conciliation, postedDate: FILING_DATE };

  await continuePayment({ ...signedFilingCase, conciliation }, 'conciliation');

  expect(screen.getByText('We cannot post this letter now')).toBeOnTheScreen();
});

test('an unpaid reminder is no longer offered once the landlord has answered', async () => {
  const answer = { kind: 'refused', receivedDate: FILING_DATE, reason: 'costs' };

  await continuePayment(createDeliveredCase({ answer }), 'reminder');

  expect(screen.getByText('We cannot post this letter now')).toBeOnTheScreen();
});

test('an unpaid reminder that is still current leads to its preview', async () => {
  await continuePayment(createDeliveredCase(), 'reminder');

  expect(getCurrentRouteName()).toBe('Preview');
  expect(screen.getByRole('button', { name: 'Pay & Send · CHF 6.90' })).toBeOnTheScreen();
});
