import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDraftCase } from '../../fixtures/caseFixtures';
import { flushEffects, renderApp, setAppState } from '../support/renderApp';
import { getScheduledDates, renderDeliveredCase } from './support';

describe('with notifications denied', () => {
  function createDeniedPlatform() {
    const platform = createFakePlatform();
    platform.pushChannel.permission = 'denied';
    return platform;
  }

  test('Home shows the banner and still shows the badge of a due reminder', async () => {
    const platform = await renderDeliveredCase(createDeniedPlatform(), '2027-02-10');

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(platform.device.openSystemSettings).toHaveBeenCalled();
    expect(screen.getByText('Time to follow up')).toBeOnTheScreen();
  });

  test('allowing them in the system settings schedules the reminders', async () => {
    const platform = await renderDeliveredCase(createDeniedPlatform());

    platform.pushChannel.permission = 'granted';
    await setAppState('active');

    await waitFor(() => expect(getScheduledDates(platform)).toHaveLength(6));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('there is no banner without a running deadline', async () => {
    await renderApp({ platform: createDeniedPlatform(), cases: [createDraftCase()] });

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

test('the banner asks for permission if the system has not asked yet', async () => {
  const platform = await renderDeliveredCase(createFakePlatform());

  fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  await flushEffects();

  await waitFor(() => expect(getScheduledDates(platform)).toHaveLength(6));
});
