import { fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase, createSignedCase } from '../../fixtures/caseFixtures';
import {
  addLetter,
  createFollowUp,
  createReturnedCase,
  statusCases,
} from '../../fixtures/statusCases';
import { getCurrentRouteName, readStoredCases } from '../support/renderApp';
import { fillField, openCase, pressButton, selectMenuItem, selectRadio } from './support';

function openStatus(status) {
  return openCase(statusCases[status].date, statusCases[status].rentCase);
}

test('shows the countdown and both deadlines with their captions', async () => {
  await openStatus('awaitingResponse');

  expect(screen.getByText('18 days left')).toBeOnTheScreen();
  expect(screen.getByText('Due 11 Feb 2027')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      /^12 March 2027, Last day for conciliation, .*Earlier if your landlord answers/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Keep paying the old rent')).toBeOnTheScreen();
});

test('marks the deadline of an undelivered registered letter as provisional', async () => {
  await openStatus('handedOver');
  expect(screen.getByText('Provisional until delivery')).toBeOnTheScreen();
});

test('expects no delivery of an uncollected letter', async () => {
  await openStatus('returnedNotCollected');
  expect(screen.queryByText('Provisional until delivery')).toBeNull();
});

test('links the tracking number to Swiss Post', async () => {
  const platform = await openStatus('awaitingResponse');

  fireEvent.press(screen.getByRole('link', { name: 'Track registered letter' }));

  expect(platform.device.openUrl).toHaveBeenCalledWith(
    'https://service.post.ch/ekp-web/ui/entry/search/FAKE-98.00.000000.00000001',
  );
});

test.each([
  ['draft', 'CHF 89.25', 'Continue', 'Preview'],
  ['failed', 'View PDF · not sent', 'Send again', 'Preview'],
  ['returnedWrongAddress', 'Wrong address', 'Start a new request', 'Lease'],
  ['returnedUnknown', 'By 12 Mar 2027', 'Start a new request', 'Lease'],
  ['queued', 'Our postal partner acts next.', /^Reduction request, View PDF/, 'LetterPdf'],
  ['noAnswer', '21 days left', 'Send follow-up', 'FollowUp'],
  ['partial', 'By 19 Feb 2027', 'Check the offer', 'Offer'],
  ['filingLate', 'Post it today', 'Print and sign', 'Conciliation'],
  ['filingMissed', 'Deadline passed', 'Start a new request', 'Lease'],
  ['filed', 'Conciliation is free', 'Add the hearing date', 'ConciliationProgress'],
  ['hearingScheduled', '12 days left', 'Hearing and outcome', 'ConciliationProgress'],
  ['agreement', 'CHF 412.50', /^Conciliation, Filing/, 'ConciliationProgress'],
])('%s shows "%s", and "%s" opens %s', async (status, text, buttonName, expectedRoute) => {
  await openStatus(status);
  expect(screen.getByText(text)).toBeOnTheScreen();

  await pressButton(buttonName);

  expect(getCurrentRouteName()).toBe(expectedRoute);
});

test('asks on day 14 whether an answer came', async () => {
  await openCase('2027-01-25', createDeliveredCase());
  expect(screen.getByText('Has an answer arrived?')).toBeOnTheScreen();
});

test('names the date that a reminder gave the landlord', async () => {
  const reminder = createFollowUp('reminder', '2027-02-10');
  await openCase('2027-02-12', addLetter(createDeliveredCase(), reminder));
  expect(screen.getByText(/asks for an answer by 25 February/)).toBeOnTheScreen();
});

test('closing warns of the filing deadline, and reopening restores it', async () => {
  const platform = await openStatus('noAnswer');

  await selectMenuItem('Close case');
  expect(screen.getByText(/last day for conciliation is 12 March 2027/)).toBeOnTheScreen();
  await pressButton('Close case');
  expect(await readStoredCases(platform)).toMatchObject([{ closedDate: '2027-02-19' }]);

  await pressButton('Reopen case');
  expect(screen.getByText('21 days left')).toBeOnTheScreen();
});

test('a new request keeps the deadline of a letter returned for an unknown reason', async () => {
  await openCase(
    '2027-01-22',
    createSignedCase({ id: 'case-2', previousCaseId: 'case-1' }),
    createReturnedCase('unknown'),
  );
  expect(screen.getByText(/may still count.*12 March 2027/)).toBeOnTheScreen();
});

test('a failed letter that the tenant posts gets its deadlines', async () => {
  await openStatus('failed');

  await selectMenuItem('I posted it myself');
  await fillField('Handed to the post on', '2027-01-11');
  await selectRadio('Ordinary mail');
  await pressButton('Save');

  expect(screen.getByText('Due 12 Feb 2027')).toBeOnTheScreen();
});
