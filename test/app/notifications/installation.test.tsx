import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDeliveredCase, createDraftCase, createPaidCase } from '../../fixtures/caseFixtures';
import { flushEffects, renderApp, restartApp, setAppState } from '../support/renderApp';
import { createGrantedPlatform } from './support';

function getInstallationCalls({ serverApi }) {
  return serverApi.calls.map(({ name }) => name).filter((name) => name.endsWith('Installation'));
}

async function setRateAlert(isEnabled) {
  fireEvent(screen.getByLabelText('Rate alert'), 'valueChange', isEnabled);
  await flushEffects();
}

test('an install with neither an order nor the alert asks for nothing and uploads nothing', async () => {
  const platform = createGrantedPlatform();
  const registerDevice = jest.spyOn(platform.pushChannel, 'registerDevice');
  const requestPermission = jest.spyOn(platform.pushChannel, 'requestPermission');

  await renderApp({ platform, cases: [createDraftCase()] });
  await setAppState('active');

  expect(requestPermission).not.toHaveBeenCalled();
  expect(registerDevice).not.toHaveBeenCalled();
  expect(getInstallationCalls(platform)).toEqual([]);
});

test('Home appears while the platform has not issued a token', async () => {
  const platform = createGrantedPlatform();
  platform.pushChannel.registerDevice = () => new Promise(() => {});

  await renderApp({ platform, cases: [createPaidCase()] });

  expect(screen.getByText('Your cases')).toBeOnTheScreen();
});

test('uploads the token once per launch, and not on resume', async () => {
  const platform = await renderApp({
    platform: createGrantedPlatform(),
    cases: [createPaidCase()],
  });

  await setAppState('active');
  await restartApp(platform);

  expect(getInstallationCalls(platform)).toEqual(['updateInstallation', 'updateInstallation']);
});

test('uploads a rotated token', async () => {
  const platform = await renderApp({
    platform: createGrantedPlatform(),
    cases: [createPaidCase()],
  });
  const pushToken = { service: 'fcm', value: 'rotated' };

  act(() => platform.pushChannel.rotateToken(pushToken));
  await flushEffects();

  await waitFor(() =>
    expect(platform.serverApi.installation).toEqual({
      language: 'en',
      isRateAlertEnabled: false,
      pushToken,
    }),
  );
});

test('uploads the language of the settings', async () => {
  const settings = { language: 'it', isRateAlertEnabled: true };

  const { serverApi } = await renderApp({ platform: createGrantedPlatform(), settings });

  await waitFor(() => expect(serverApi.installation.language).toBe('it'));
});

test('removes the token 90 days after the last letter', async () => {
  const cases = [createDeliveredCase()];
  const platform = await renderApp({ platform: createGrantedPlatform(), cases, now: '2027-04-10' });
  await waitFor(() => expect(platform.serverApi.installation).not.toBeNull());

  await restartApp(platform, '2027-04-11');

  await waitFor(() => expect(platform.serverApi.installation).toBeNull());
});

describe('the rate alert', () => {
  test('asks for permission and subscribes, with no case', async () => {
    const { pushChannel, serverApi } = await renderApp();

    await setRateAlert(true);

    expect(pushChannel.promptCount).toBe(1);
    await waitFor(() => expect(serverApi.installation).toMatchObject({ isRateAlertEnabled: true }));
    expect(screen.getByText(/We will tell you when the rate falls/)).toBeOnTheScreen();
  });

  test('deletes the installation when it is turned off', async () => {
    const { serverApi } = await renderApp();
    await setRateAlert(true);

    await setRateAlert(false);

    await waitFor(() => expect(serverApi.installation).toBeNull());
  });

  test('keeps the token for an open letter when it is turned off', async () => {
    const { serverApi } = await renderApp({ cases: [createPaidCase()] });
    await setRateAlert(true);

    await setRateAlert(false);

    await waitFor(() =>
      expect(serverApi.installation).toMatchObject({ isRateAlertEnabled: false }),
    );
  });

  test('turned on offline, says so and subscribes on the next resume', async () => {
    const platform = await renderApp();
    platform.setOnline(false);

    await setRateAlert(true);
    expect(await screen.findByText(/Not active yet/)).toBeOnTheScreen();
    platform.setOnline(true);
    await setAppState('active');

    await waitFor(() =>
      expect(platform.serverApi.installation).toMatchObject({ isRateAlertEnabled: true }),
    );
    expect(screen.queryByText(/Not active yet/)).toBeNull();
  });

  test('turned off offline, unsubscribes on the next launch', async () => {
    const platform = await renderApp();
    await setRateAlert(true);
    platform.setOnline(false);
    await setRateAlert(false);

    platform.setOnline(true);
    await restartApp(platform);

    await waitFor(() => expect(platform.serverApi.installation).toBeNull());
  });

  test('denied, leads to the system settings and subscribes on return', async () => {
    const platform = createFakePlatform();
    platform.pushChannel.promptAnswer = 'denied';
    await renderApp({ platform });

    await setRateAlert(true);
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(platform.device.openSystemSettings).toHaveBeenCalled();
    await waitFor(() => expect(platform.serverApi.installation).toBeNull());
    platform.pushChannel.permission = 'granted';
    await setAppState('active');

    await waitFor(() =>
      expect(platform.serverApi.installation).toMatchObject({ isRateAlertEnabled: true }),
    );
  });
});
