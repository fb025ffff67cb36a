import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import {
  createDeliveredCase,
  createDraftCase,
  createPaidCase,
  deliveredOrderState,
} from '../../fixtures/caseFixtures';
import { acceptance, createSelfSentCase, refusal } from '../../fixtures/statusCases';
import { flushEffects, getCurrentRouteName, renderApp } from '../support/renderApp';
import { pressButton } from './support';

function listCardLabels() {
  return screen
    .getAllByRole('button', { name: /^(Lindenstrasse|Rent of|Request of)/ })
    .map(({ props }) => props.accessibilityLabel.replaceAll('\u00a0', ' '));
}

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushEffects();
}

test('acceptance check 1: a fresh install shows the empty state and the current rate with its date', async () => {
  const platform = createFakePlatform();
  platform.setOnline(false);

  await renderApp({ platform });

  expect(screen.getByText('Are you paying too much rent?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check your claim' })).toBeOnTheScreen();
  expect(screen.getByText('1.25 %')).toBeOnTheScreen();
  expect(screen.getByText(/Published 1 Dec 2026/)).toBeOnTheScreen();
});

test.each([
  ['Check your claim', 'Lease'],
  ['Sources', 'Sources'],
  ['Settings', 'Settings'],
  [/^Reference rate/, 'RateHistory'],
  [/^I already sent a request myself/, 'SelfSentRequest'],
])('"%s" on the empty Home opens %s', async (name, expectedRoute) => {
  await renderApp();
  await pressButton(name);
  expect(getCurrentRouteName()).toBe(expectedRoute);
});

test('lists cases by urgency, each with its status and next deadline', async () => {
  await renderApp({
    now: '2027-01-21',
    cases: [
      createDeliveredCase({ id: 'accepted', answer: acceptance }),
      createDraftCase({ id: 'draft' }),
      createSelfSentCase({ id: 'self-sent' }),
      createDeliveredCase({ id: 'refused', answer: refusal }),
    ],
  });

  expect(listCardLabels()).toEqual([
    'Lindenstrasse 14, 9000 St. Gallen · CHF 89.25 a month, Refused, Last day for conciliation 19 Feb · 29 days',
    'Request of 4 January, Waiting for an answer, Answer arrived?, Answer due 5 Feb · 15 days',
    'Rent of CHF 2’150, CHF 89.25 a month, Not sent yet, Send by 26 Jan · 5 days',
    'Lindenstrasse 14, 9000 St. Gallen, Accepted, Lower rent from 1 May 2027',
  ]);
});

test('an accepted case shows what it has saved', async () => {
  await renderApp({ now: '2027-08-15', cases: [createDeliveredCase({ answer: acceptance })] });
  expect(screen.getByText('CHF 357.00')).toBeOnTheScreen();
});

test('the status changes when the date does', async () => {
  const platform = await renderApp({ now: '2027-02-11', cases: [createDeliveredCase()] });
  expect(screen.getByText('11 Feb · Today')).toBeOnTheScreen();

  act(() => platform.clock.setNow('2027-02-12'));
  await flushEffects();

  expect(screen.getByText('No answer yet')).toBeOnTheScreen();
});

test('with 100 cases, only the first cards are rendered', async () => {
  const rentCase = createDeliveredCase();
  await renderApp({
    now: '2027-01-21',
    cases: Array.from({ length: 100 }, (_, index) => ({ ...rentCase, id: `case-${index}` })),
  });
  expect(listCardLabels().length).toBeLessThan(20);
});

test('pull-to-refresh fetches the state of a queued letter', async () => {
  const platform = await renderApp({ cases: [createPaidCase()], now: '2027-01-12' });
  Object.assign(platform.serverApi.orders[0], deliveredOrderState, { revision: 9 });

  await pullToRefresh();

  expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
});

test('pull-to-refresh says so when the server is unreachable', async () => {
  const platform = await renderApp({ cases: [createPaidCase()] });
  platform.setOnline(false);

  await pullToRefresh();

  expect(await screen.findByText(/could not update/)).toBeOnTheScreen();
});

test('an unreadable record is reported and deleted only after a confirmation', async () => {
  const platform = createFakePlatform();
  platform.keyValueStore.values.set('case:damaged', 'damaged');
  await renderApp({ platform, cases: [createDeliveredCase()], now: '2027-01-21' });
  expect(screen.getByText('1 case cannot be opened')).toBeOnTheScreen();

  await pressButton('Delete what cannot be opened');
  expect(platform.keyValueStore.values.has('case:damaged')).toBe(true);
  await pressButton('Delete for good');

  expect(platform.keyValueStore.values.has('case:damaged')).toBe(false);
  expect(screen.queryByText('1 case cannot be opened')).toBeNull();
  expect(screen.getByText('Lindenstrasse 14')).toBeOnTheScreen();
});
