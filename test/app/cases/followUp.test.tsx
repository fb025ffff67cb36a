import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/Stack';
import { createDeliveredCase, createSignedCase } from '../../fixtures/caseFixtures';
import { createSelfSentCase, refusal } from '../../fixtures/statusCases';
import { getCurrentRouteName, readStoredCases, renderApp } from '../support/renderApp';
import { fillField, openCase, pressButton, selectMenuItem, selectRadio } from './support';

async function openPicker(date, rentCase = createDeliveredCase()) {
  await openCase(date, rentCase);
  await pressButton('Send follow-up');
}

test('after silence the picker recommends the reminder and names the filing deadline', async () => {
  await openPicker('2027-02-12');

  expect(screen.getByText('Apply for conciliation by 12 March.')).toBeOnTheScreen();
  expect(screen.getByText('Free to print, or CHF 14.80 by post')).toBeOnTheScreen();
  await pressButton(/^Reminder, Recommended now, CHF 6.90/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Preview',
    params: { letterKind: 'reminder' },
  });
});

test('on day 30 one tap leads from Case Detail to Pay & Send for the reminder', async () => {
  await openCase('2027-02-10', createDeliveredCase());

  await pressButton('Send the reminder');

  expect(await screen.findByRole('button', { name: /^Pay.*6\.90/ })).toBeOnTheScreen();
});

test('on day 60 one tap leads from Case Detail to the conciliation request', async () => {
  await openCase('2027-03-12', createDeliveredCase());

  await pressButton('Prepare the request');

  expect(getCurrentRouteName()).toBe('Conciliation');
});

test('after a refusal it recommends the document request and disables the reminder', async () => {
  await openPicker('2027-01-24', createDeliveredCase({ answer: refusal }));

  expect(screen.getByRole('button', { name: /^Reminder.*has answered/ })).toBeDisabled();
  await pressButton(/^Document request, Recommended now.*Higher costs/);

  expect(navigationRef.getCurrentRoute().params).toMatchObject({ letterKind: 'docRequest' });
});

test('near the deadline it recommends printing the conciliation request', async () => {
  await openPicker('2027-03-08');

  await pressButton(/^Conciliation, Recommended now, Free to print and sign/);

  expect(getCurrentRouteName()).toBe('Conciliation');
});

test('while the landlord has time it recommends nothing and names the first filing day', async () => {
  await openPicker('2027-01-20');

  expect(screen.queryByText('Recommended now')).toBeNull();
  expect(screen.getByText(/post it from 12 February/)).toBeOnTheScreen();
});

describe('a self-sent request', () => {
  test('opens a case with its deadlines from a date and a mail class', async () => {
    await renderApp();
    await pressButton(/^I already sent a request myself/);
    await fillField('Handed to the post on', '2026-12-21');
    await selectRadio('Registered mail');
    await fillField('Delivered on (optional)', '2026-12-28');

    await pressButton('Track my request');

    expect(screen.getByText('Due 27 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^19 February 2027, Last day for conciliation/)).toBeOnTheScreen();
  });

  test('is not stored without its date and mail class', async () => {
    const platform = await renderApp();
    await pressButton(/^I already sent a request myself/);

    await pressButton('Track my request');

    expect(screen.getAllByText(/Choose (the day on which you|how you sent)/)).toHaveLength(4);
    expect(await readStoredCases(platform)).toEqual([]);
  });

  test('can be corrected', async () => {
    await openCase('2027-01-10', createSelfSentCase());
    await selectMenuItem('Change how you sent it');
    await fillField('Handed to the post on', '2027-01-06');

    await pressButton('Save');

    expect(screen.getByText('Due 7 Feb 2027')).toBeOnTheScreen();
  });

  test('asks for the answer if it is entered after day 30', async () => {
    await openCase('2027-02-08', createSelfSentCase());
    expect(screen.getByText('Has an answer arrived?')).toBeOnTheScreen();
  });

  test.each([
    ['Change your lease', 'Lease'],
    ['Change names and addresses', 'Parties'],
  ])('offers "%s" once it is signed', async (itemName, expectedRoute) => {
    const { lease, parties, signedTerms } = createSignedCase();
    await openCase('2027-01-10', createSelfSentCase({ lease, parties, signedTerms }));

    await selectMenuItem(itemName);

    expect(getCurrentRouteName()).toBe(expectedRoute);
  });

  test('reaches Pay & Send for a reminder once it is signed', async () => {
    const { lease, parties, signedTerms } = createSignedCase();
    await openPicker('2027-02-08', createSelfSentCase({ lease, parties, signedTerms }));

    await pressButton(/^Reminder/);

    expect(await screen.findByRole('button', { name: /^Pay.*6\.90/ })).toBeOnTheScreen();
  });

  test('asks for the lease before a follow-up', async () => {
    await openPicker('2027-02-08', createSelfSentCase());

    await pressButton(/^Reminder/);

    expect(getCurrentRouteName()).toBe('Lease');
  });
});
