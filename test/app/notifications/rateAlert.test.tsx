import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDeliveredCase, createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import {
  flushEffects,
  getCurrentRouteName,
  readStoredCases,
  renderApp,
  restartApp,
} from '../support/renderApp';

const TITLE = 'You may file again';
const rateDropPush = { id: 'rateDrop-2027-03-02', data: { type: 'rateDrop' } };

// One step takes 3 / 103 off CHF 2060, which is CHF 60.
const offerName = /^CHF\s60\.00 less a month/;
const acceptedCase = createDeliveredCase({
  answer: {
    kind: 'accepted',
    receivedDate: '2027-01-20',
    offer: { newRentCents: 206_000, startDate: '2027-05-01' },
  },
});
const noClaimCase = createDraftCase({
  lease: createLease({
    netRentCents: 206_000,
    baseRateBasisPoints: 125,
    checkedRateBasisPoints: 125,
    baseCpiMonth: '2026-11',
    costPercentPerYear: 0,
  }),
});

function publishLowerRate({ serverApi }) {
  const row = { validFrom: '2027-03-02', rateBasisPoints: 100 };
  const rateHistory = [...officialDataFixture.rateHistory, row];
  serverApi.officialData = { ...officialDataFixture, rateHistory };
}

async function renderAfterDrop(cases) {
  const platform = await renderApp({ cases, now: '2027-02-20' });
  publishLowerRate(platform);
  await restartApp(platform, '2027-03-02');
  await screen.findByText(TITLE);
  return platform;
}

test('acceptance check 11: with the alert on, a lower rate brings a push and "You may file again"', async () => {
  const platform = await renderApp({ now: '2027-03-01' });
  fireEvent(screen.getByLabelText('Rate alert'), 'valueChange', true);
  await flushEffects();
  await waitFor(() =>
    expect(platform.serverApi.installation).toMatchObject({ isRateAlertEnabled: true }),
  );
  expect(screen.queryByText(TITLE)).toBeNull();

  publishLowerRate(platform);
  act(() => platform.pushChannel.receiveNotification(rateDropPush));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^The reference rate has fallen to 1.00\s%/)).toBeOnTheScreen();
});

test('without a push, one tap opens a new case that is prefilled with the agreed rent', async () => {
  const platform = await renderAfterDrop([acceptedCase]);

  fireEvent.press(screen.getByRole('button', { name: offerName }));
  await flushEffects();

  await waitFor(() => expect(getCurrentRouteName()).toBe('Lease'));
  expect(screen.getByDisplayValue(/^2.?060/)).toBeOnTheScreen();
  expect(await readStoredCases(platform)).toContainEqual(
    expect.objectContaining({ previousCaseId: 'case-1', parties: acceptedCase.parties }),
  );
});

test('a lease that had no claim reopens in its own case', async () => {
  const platform = await renderAfterDrop([noClaimCase]);

  fireEvent.press(screen.getByRole('button', { name: offerName }));
  await flushEffects();

  await waitFor(() => expect(getCurrentRouteName()).toBe('Lease'));
  expect(await readStoredCases(platform)).toHaveLength(1);
});

test('a dismissed card stays hidden after a restart', async () => {
  const platform = await renderAfterDrop([noClaimCase]);

  fireEvent.press(screen.getByRole('button', { name: 'Hide this message' }));
  await restartApp(platform);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('turning the alert on after a drop does not announce that drop', async () => {
  const platform = await renderApp();
  publishLowerRate(platform);
  await restartApp(platform, '2027-03-02');

  fireEvent(screen.getByLabelText('Rate alert'), 'valueChange', true);
  await flushEffects();

  expect(screen.queryByText(TITLE)).toBeNull();
});
