import { screen } from '@testing-library/react-native';
import { createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { getCurrentRouteName, readStoredCases, renderApp } from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import {
  DATE_LABEL,
  enterLease,
  fillField,
  openStep,
  pressControl,
  RATE_LABEL,
  RENT_LABEL,
} from './wizardSteps';

const NOTICE_LABEL = 'Date printed on that notice or lease (optional)';
// Android's picker hides the box that displays the value from screen readers.
const includeHidden = { includeHiddenElements: true };

async function submitLease(platform) {
  await pressControl('Show my result');
  const [rentCase] = await readStoredCases(platform);
  return rentCase.lease;
}

test('the rent and the date are enough for a result', async () => {
  await renderApp();
  await enterLease('CHF 2’150.–');

  await pressControl('Show my result');

  expect(screen.getByLabelText('Your saving per month: CHF 89.25')).toBeOnTheScreen();
  expect(screen.getByText('1 May 2027')).toBeOnTheScreen();
  expect(screen.getByText('Send by 26 January')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write my letter · CHF 26.80' })).toBeOnTheScreen();
});

test('the date prefills the rate and the index month', async () => {
  await renderApp();

  await enterLease();

  expect(screen.getByText('1.75 %', includeHidden)).toBeOnTheScreen();
  expect(screen.getByText('June 2024', includeHidden)).toBeOnTheScreen();
});

test('one tap takes an earlier rate', async () => {
  const platform = await renderApp();
  await enterLease();

  await pressControl('Use 1.50 %');

  expect(await submitLease(platform)).toMatchObject({
    baseRateBasisPoints: 150,
    isBaseRateConfirmed: true,
  });
});

test('a notice date replaces the adjustment date for both prefills', async () => {
  const platform = await renderApp();
  await enterLease('2150', '2024-02-01');

  await fillField(NOTICE_LABEL, '2023-10-15');

  expect(await submitLease(platform)).toMatchObject({
    baseRateBasisPoints: 150,
    baseCpiMonth: '2023-09',
  });
});

test('a chosen rate and month stay when the date changes', async () => {
  const platform = await renderApp();
  await enterLease();
  selectOption(RATE_LABEL, '2.00 %');
  selectOption('Price index month', 'March 2022');

  await fillField(DATE_LABEL, '2025-01-01');

  expect(await submitLease(platform)).toMatchObject({
    baseRateBasisPoints: 200,
    baseCpiMonth: '2022-03',
  });
});

test('a suggested rate that was confirmed follows a corrected date', async () => {
  await renderApp();
  await enterLease('2150', '2026-04-01');
  await pressControl('Show my result');
  await pressControl('Confirm 1.25 %');
  await pressControl('Change my entries');

  await fillField(DATE_LABEL, '2024-07-01');
  await pressControl('Show my result');

  expect(screen.getByLabelText('Your saving per month: CHF 89.25')).toBeOnTheScreen();
});

test('the notice date of an earlier rent change does not prefill a later one', async () => {
  const platform = await renderApp();
  await enterLease('2150', '2020-07-01');
  await fillField(NOTICE_LABEL, '2020-03-15');

  await fillField(DATE_LABEL, '2024-07-01');

  expect(await submitLease(platform)).toMatchObject({
    noticeDate: null,
    baseRateBasisPoints: 175,
    baseCpiMonth: '2024-06',
  });
});

test('errors are listed in the summary and at their fields, and the text stays', async () => {
  await renderApp();
  await pressControl('Check your claim');
  await fillField(RENT_LABEL, '2.150');

  await pressControl('Show my result');

  expect(screen.getAllByText(/could mark thousands or centimes/)).toHaveLength(2);
  expect(screen.getAllByText(/^Choose the date of the last rent change/)).toHaveLength(2);
  expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('2.150');
});

test('a date before the federal rate asks for the rate until one is chosen', async () => {
  await renderApp();
  await enterLease('1480', '2001-04-01');
  await pressControl('Show my result');
  expect(screen.getAllByText(/^Choose the rate that your notice/)).toHaveLength(2);

  selectOption(RATE_LABEL, '7.00 %');
  await pressControl('Show my result');

  expect(screen.getByText('7.00 % → 1.25 %')).toBeOnTheScreen();
});

test('an unpublished index month names the newest one', async () => {
  await renderApp();
  await enterLease();
  selectOption('Price index month', 'December 2026');

  await pressControl('Show my result');

  expect(screen.getAllByText(/not published yet. The newest is November 2026/)).toHaveLength(2);
});

test('an indexed lease claims for the end of its term', async () => {
  await renderApp();
  await enterLease();
  await pressControl('Change: Type of lease');
  await pressControl('Indexed rent', 'radio');
  await fillField('First possible termination date', '2029-06-30');
  expect(screen.getByText(/^If your index increases name no reference rate/)).toBeOnTheScreen();

  await pressControl('Show my result');

  expect(screen.getByText('1 Jul 2029')).toBeOnTheScreen();
  expect(screen.getByText('For the end of your lease’s term')).toBeOnTheScreen();
});

test('editing the lease keeps the terms that were set on the result', async () => {
  const lease = createLease({ costPercentPerYear: 0.25, terminationMonths: [3, 9] });
  const platform = await openStep('Lease', createDraftCase({ lease }));

  await fillField(RENT_LABEL, '1800');

  expect(await submitLease(platform)).toMatchObject({ ...lease, netRentCents: 180_000 });
});

test('the helper shows both example documents and returns to the entries', async () => {
  await renderApp();
  await enterLease();

  await pressControl('Where do I find this?');
  expect(screen.getByRole('img', { name: /Example: Increase notice/ })).toBeOnTheScreen();
  await pressControl('Lease', 'radio');
  expect(screen.getByRole('img', { name: /Example: Lease/ })).toBeOnTheScreen();
  await pressControl('Back to my entries');

  expect(getCurrentRouteName()).toBe('Lease');
  expect(screen.getByLabelText(RENT_LABEL)).toHaveDisplayValue('2150');
});
