import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/Stack';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createPaidCase, createSignedCase, deliveredOrderState } from '../../fixtures/caseFixtures';
import {
  flushEffects,
  getCurrentRouteName,
  openScreen,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';
import { createGrantedPlatform, payForRequest } from './support';

const handedOverState = { mailingStatus: 'handedOver', sentDate: '2027-01-11' };

function createPush(type, mailingId = 'mailing-request') {
  return { id: `${mailingId}:${type}`, data: { type, mailingId } };
}

async function tapPush(platform, push) {
  act(() => platform.pushChannel.tapNotification(push));
  await flushEffects();
}

test('acceptance check 5: a paid registered request is queued, and a push announces its handover', async () => {
  const platform = await renderApp({ cases: [createSignedCase()] });

  const { mailingId } = await payForRequest(platform);
  expect(await screen.findByText('Queued for printing')).toBeOnTheScreen();
  await waitFor(() =>
    expect(platform.serverApi.installation).toMatchObject({
      pushToken: platform.pushChannel.token,
    }),
  );

  platform.serverApi.updateOrder(handedOverState);
  act(() => platform.pushChannel.receiveNotification(createPush('handedOver', mailingId)));

  expect(await screen.findByText(/Swiss Post acts next/)).toBeOnTheScreen();
});

test('acceptance check 6: after delivery the deadline is 30 days from delivery', async () => {
  const cases = [createPaidCase(handedOverState)];
  const platform = await renderApp({ platform: createGrantedPlatform(), cases, now: '2027-01-14' });

  platform.serverApi.updateOrder({ ...deliveredOrderState, deliveredDate: '2027-01-14' });
  await tapPush(platform, createPush('delivered'));

  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  expect(screen.getByText('Due 13 Feb 2027')).toBeOnTheScreen();
});

test('a received push does not leave the current screen', async () => {
  const platform = await renderApp({ cases: [createPaidCase()] });
  await openScreen('Settings');

  act(() => platform.pushChannel.receiveNotification(createPush('handedOver')));
  await flushEffects();

  expect(getCurrentRouteName()).toBe('Settings');
});

describe('a tap', () => {
  const cases = [
    createPaidCase({ mailingId: 'mailing-other', paymentId: 'payment-other' }, { id: 'case-0' }),
    createPaidCase(),
  ];
  const expectedRoutes = [{ name: 'Home' }, { name: 'CaseDetail', params: { caseId: 'case-1' } }];

  test('in the foreground opens the case of the mailing above Home', async () => {
    const platform = await renderApp({ cases });
    await openScreen('Settings');

    await tapPush(platform, createPush('handedOver'));

    await waitFor(() => expect(navigationRef.getRootState().routes).toMatchObject(expectedRoutes));
  });

  test('in the background opens the case', async () => {
    const platform = await renderApp({ cases });
    await setAppState('background');

    await tapPush(platform, createPush('handedOver'));
    await setAppState('active');

    await waitFor(() => expect(navigationRef.getRootState().routes).toMatchObject(expectedRoutes));
  });

  test('that launches the app opens the case', async () => {
    const platform = createFakePlatform();
    platform.pushChannel.tapNotification(createPush('handedOver'));

    await renderApp({ platform, cases });

    await waitFor(() => expect(navigationRef.getRootState().routes).toMatchObject(expectedRoutes));
  });

  test('that the system reports again after a relaunch opens nothing', async () => {
    const platform = await renderApp({ cases });
    await tapPush(platform, createPush('handedOver'));
    await restartApp(platform);

    await tapPush(platform, createPush('handedOver'));

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('on the second push of a mailing opens the case again', async () => {
    const platform = await renderApp({ cases });
    await tapPush(platform, createPush('handedOver'));
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await tapPush(platform, createPush('delivered'));

    await waitFor(() => expect(getCurrentRouteName()).toBe('CaseDetail'));
  });

  test('on a push for a deleted case opens Home', async () => {
    const platform = await renderApp({ cases });
    await openScreen('Settings');

    await tapPush(platform, createPush('handedOver', 'mailing-deleted'));

    await waitFor(() =>
      expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Home' }]),
    );
  });
});

test('a lost push loses nothing, because a resume refreshes the mailing', async () => {
  const platform = await renderApp({ cases: [createPaidCase()], now: '2027-01-12' });
  await setAppState('background');

  platform.serverApi.updateOrder(deliveredOrderState);
  await setAppState('active');

  expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
});
