import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import {
  createDeliveredCase,
  createDraftCase,
  createPaidCase,
  createSignedCase,
  deliveredOrderState,
} from '../../fixtures/caseFixtures';
import { flushEffects, openScreen, renderApp, restartApp, setAppState } from '../support/renderApp';
import {
  createGrantedPlatform,
  getScheduledDates,
  openPaymentPage,
  renderDeliveredCase,
} from './support';

test('acceptance check 8: 30 days after sending the reminder fires and Case Detail offers follow-ups', async () => {
  const platform = await renderDeliveredCase(undefined, '2027-01-26');
  screen.unmount();

  platform.clock.setNow('2027-02-10');
  const [reminder] = platform.pushChannel.fireDueNotifications(platform.clock.getNow());
  expect(reminder).toMatchObject({
    fireAt: new Date('2027-02-10T09:00:00+01:00'),
    title: 'No answer after 30 days?',
    body: 'Your landlord has until 11\u00a0February. You can send a follow-up now.',
  });
  platform.pushChannel.tapNotification(reminder);
  await renderApp({ platform });
  fireEvent.press(await screen.findByRole('button', { name: 'Send follow-up' }));

  for (const name of [/Reminder/, /Document request/, /Conciliation/]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

describe('with the app never reopened after Pay & Send', () => {
  test('the token and all reminders are in place before the payment page opens', async () => {
    const platform = await renderApp({ cases: [createSignedCase()] });
    let stateAtOpening;
    platform.paymentPage.openPage.mockImplementation(async () => {
      const { installation } = platform.serverApi;
      stateAtOpening = { installation, dates: getScheduledDates(platform) };
    });

    await openPaymentPage(platform);

    expect(stateAtOpening).toMatchObject({
      installation: { pushToken: platform.pushChannel.token },
      dates: ['2027-01-24', '2027-02-09', '2027-02-25', '2027-03-04', '2027-03-09', '2027-03-11'],
    });
  });

  test('every reminder holds whether or not the letter went out', async () => {
    const platform = await renderApp({ cases: [createSignedCase()] });
    await openPaymentPage(platform);
    screen.unmount();

    const reminders = platform.pushChannel.fireDueNotifications(new Date('2027-04-01'));

    expect(reminders.map(({ body }) => body)).toEqual(
      Array(6).fill(expect.stringMatching(/^If it was sent/)),
    );
  });
});

test('a denied permission does not stop the payment', async () => {
  const platform = createFakePlatform();
  platform.pushChannel.promptAnswer = 'denied';
  await renderApp({ platform, cases: [createSignedCase()] });

  await openPaymentPage(platform);

  expect(platform.pushChannel.promptCount).toBe(1);
  await waitFor(() => expect(platform.serverApi.installation).toBeNull());
});

test('the next launch corrects provisional reminders to the day of handover', async () => {
  const platform = await renderApp({
    platform: createGrantedPlatform(),
    cases: [createPaidCase()],
  });

  platform.serverApi.updateOrder(deliveredOrderState);
  await restartApp(platform, '2027-01-13');

  await waitFor(() =>
    expect(getScheduledDates(platform)).toEqual([
      '2027-01-25',
      '2027-02-10',
      '2027-02-26',
      '2027-03-05',
      '2027-03-10',
      '2027-03-12',
    ]),
  );
});

test('a failed letter replaces its reminders with the one before "send by"', async () => {
  const platform = await renderApp({
    platform: createGrantedPlatform(),
    cases: [createPaidCase()],
  });

  platform.serverApi.updateOrder({ mailingStatus: 'failed', failureReason: 'partnerFailure' });
  await restartApp(platform);

  await waitFor(() =>
    expect(platform.pushChannel.getScheduledNotifications()).toMatchObject([
      { body: 'Send it by 26\u00a0January, or your lower rent starts later.' },
    ]),
  );
});

test('closing a case cancels its reminders at once', async () => {
  const platform = await renderDeliveredCase();
  await openScreen('CaseDetail', { caseId: 'case-1' });

  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByText('Close case'));
  await screen.findByText('Close this case?');
  fireEvent.press(screen.getByRole('button', { name: 'Close case' }));
  await flushEffects();

  await waitFor(() => expect(getScheduledDates(platform)).toEqual([]));
});

test('a change of language translates the scheduled reminders', async () => {
  const platform = await renderDeliveredCase();
  await openScreen('Settings');

  fireEvent.press(screen.getByRole('button', { name: /^Language/ }));
  fireEvent.press(await screen.findByText('Deutsch'));
  await flushEffects();

  const reminders = platform.pushChannel.getScheduledNotifications();
  expect(reminders).toHaveLength(6);
  expect(reminders[0].title).toBe('Haben Sie eine Antwort erhalten?');
  expect(platform.pushChannel.categoryNames.deadlines).toBe('Fristen');
});

test('a launch schedules every reminder again, and a resume none', async () => {
  const platform = await renderDeliveredCase();
  const scheduleNotification = jest.spyOn(platform.pushChannel, 'scheduleNotification');

  await setAppState('active');
  expect(scheduleNotification).not.toHaveBeenCalled();
  await restartApp(platform);

  expect(scheduleNotification).toHaveBeenCalledTimes(6);
});

test('a case that cannot be read keeps its reminders', async () => {
  const platform = await renderDeliveredCase();
  const caseKey = (await platform.keyValueStore.getKeys()).find((key) => key.includes('case-1'));

  await platform.keyValueStore.setValue(caseKey, 'corrupt');
  await restartApp(platform);

  expect(screen.getByText('1 case cannot be opened')).toBeOnTheScreen();
  expect(getScheduledDates(platform)).toHaveLength(6);
});

test('revoking the permission keeps the reminders for when it is granted again', async () => {
  const platform = await renderDeliveredCase();

  platform.pushChannel.permission = 'denied';
  await setAppState('active');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(getScheduledDates(platform)).toHaveLength(6);
});

test('a refusal replaces the day 30 and 60 reminders with the earlier filing reminders', async () => {
  const platform = await renderDeliveredCase();
  const answer = { kind: 'refused', receivedDate: '2027-01-20', reason: 'none' };
  screen.unmount();

  await renderApp({ platform, cases: [createDeliveredCase({ answer })] });

  await waitFor(() =>
    expect(getScheduledDates(platform)).toEqual(['2027-02-05', '2027-02-12', '2027-02-17']),
  );
});

test('a tap on the reminder of a draft opens it', async () => {
  const platform = await renderApp({
    platform: createGrantedPlatform(),
    cases: [createDraftCase()],
  });

  const [reminder] = platform.pushChannel.getScheduledNotifications();
  act(() => platform.pushChannel.tapNotification(reminder));

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
