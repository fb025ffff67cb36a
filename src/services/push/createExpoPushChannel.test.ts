import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { createExpoPushChannel } from './createExpoPushChannel';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const handedOver = { type: 'handedOver', mailingId: 'mailing-1' };

function createNotification(data) {
  return { request: { identifier: 'mailing-1', content: { data } } };
}

function collectEvents() {
  const events = [];
  createExpoPushChannel().addNotificationListener((event) => events.push(event));
  return events;
}

beforeEach(() => jest.resetAllMocks());

test('shows a notification that arrives in the foreground', async () => {
  createExpoPushChannel();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])('maps $status with canAskAgain $canAskAgain to $expected', async ({ expected, ...response }) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoPushChannel().getPermission()).toBe(expected);
});

test.each([
  { type: 'android', environment: null, service: 'fcm' },
  { type: 'ios', environment: 'development', service: 'apnsSandbox' },
  { type: 'ios', environment: 'production', service: 'apns' },
  // An App Store build has no provisioning profile from which to read the environment.
  { type: 'ios', environment: null, service: 'apns' },
])('registers $type in $environment with $service', async ({ type, environment, service }) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'token' });
  getIosPushNotificationServiceEnvironmentAsync.mockResolvedValue(environment);

  expect(await createExpoPushChannel().registerDevice()).toEqual({ service, value: 'token' });
});

test('reports the tap that launched the app and clears it', () => {
  const notification = createNotification(handedOver);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });

  expect(collectEvents()).toMatchObject([{ kind: 'tapped', data: handedOver }]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('tells apart two pushes that share an identifier', () => {
  const events = collectEvents();
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: createNotification(handedOver) });
  emitResponse({ notification: createNotification({ ...handedOver, type: 'delivered' }) });

  expect(events[0].notificationId).not.toBe(events[1].notificationId);
});

test('ignores a notification with unknown data', () => {
  const events = collectEvents();
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification(createNotification({ type: 'unknown' }));
  emitNotification(createNotification(handedOver));

  expect(events).toMatchObject([{ kind: 'received', data: handedOver }]);
});

test('schedules a reminder under its id on an Android channel that it has created', async () => {
  const channel = createExpoPushChannel();
  const fireAt = new Date('2027-02-10T08:00:00Z');
  const data = { type: 'reminder', caseId: 'case-1' };

  await channel.setCategoryNames({ letters: 'Briefe', deadlines: 'Fristen', rateAlert: 'Alarm' });
  await channel.scheduleNotification({ id: 'id-1', fireAt, title: 'Title', body: 'Body', data });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'deadlines',
    expect.objectContaining({ name: 'Fristen' }),
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', data, sound: true },
    trigger: { type: 'date', date: fireAt, channelId: 'deadlines' },
  });
});
