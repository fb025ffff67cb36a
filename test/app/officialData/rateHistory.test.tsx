import { fireEvent, screen } from '@testing-library/react-native';
import { createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { getCurrentRouteName, openScreen, renderApp } from '../support/renderApp';

test('opens from the rate on Home', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: /^Reference rate 1.25/ }));

  expect(await screen.findByText('All changes')).toBeOnTheScreen();
  expect(getCurrentRouteName()).toBe('RateHistory');
  expect(screen.queryByText(/Your rent is based on/)).toBeNull();
});

test('lists the 14 changes since 2008, newest first, without confirmations', async () => {
  await renderApp();
  await openScreen('RateHistory');

  const labels = screen
    .getAllByLabelText(/Down from|Up from|First federal rate/)
    .map((row) => row.props['aria-label'].replaceAll('\u00a0', ' '));

  expect(labels).toHaveLength(14);
  expect(labels[0]).toBe('2 Sep 2025, 1.25 %, Down from 1.50 %');
  expect(labels[2]).toBe('2 Dec 2023, 1.75 %, Up from 1.50 %');
  expect(labels[13]).toBe('10 Sep 2008, 3.50 %, First federal rate');
});

test.each([
  ['2027-01-10', '1 March 2027 · in 50 days'],
  ['2027-02-28', '1 March 2027 · tomorrow'],
  ['2027-03-01T07:00:00+01:00', 'Today, at about 8 a.m.'],
])('names the next publication on %s', async (now, expectedText) => {
  await renderApp({ now });
  await openScreen('RateHistory');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('marks the base rate of the newest case', async () => {
  const createCase = (id, createdAt, baseRateBasisPoints) =>
    createDraftCase({ id, createdAt, lease: createLease({ baseRateBasisPoints }) });
  await renderApp({
    cases: [
      createCase('case-1', '2027-01-05T10:00:00.000Z', 150),
      createCase('case-2', '2027-01-08T10:00:00.000Z', 200),
    ],
  });
  await openScreen('RateHistory');

  expect(screen.getByText('Your rent is based on 2.00 %')).toBeOnTheScreen();
  expect(screen.getByText('3 steps below your rate')).toBeOnTheScreen();
});

test('says which rate a claim needs when the given base rate is not above it', async () => {
  await renderApp();
  await openScreen('RateHistory', { baseRateBasisPoints: 125 });

  expect(screen.getByText('A new claim needs a rate below 1.25 %.')).toBeOnTheScreen();
});
