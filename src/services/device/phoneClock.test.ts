import { AppState } from 'react-native';
import { phoneClock } from './phoneClock';

const MINUTE_MS = 60_000;
const removeSubscription = jest.fn();
let emitAppState;

beforeEach(() => {
  // 23:50 in Zurich.
  jest.useFakeTimers({ now: new Date('2027-01-10T22:50:00Z') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, handler) => {
    emitAppState = handler;
    return { remove: removeSubscription };
  });
});
afterEach(() => jest.useRealTimers());

test('calls the listener at midnight in Zurich and then every hour', () => {
  const listener = jest.fn();
  phoneClock.addChangeListener(listener);

  jest.advanceTimersByTime(10 * MINUTE_MS - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(60 * MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('calls the listener on return to the foreground and realigns the timer', () => {
  const listener = jest.fn();
  phoneClock.addChangeListener(listener);
  emitAppState('background');
  jest.setSystemTime(new Date('2027-01-11T22:59:00Z'));

  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('unsubscribing removes the timer and the app state subscription', () => {
  const unsubscribe = phoneClock.addChangeListener(jest.fn());
  jest.advanceTimersByTime(10 * MINUTE_MS);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
  expect(removeSubscription).toHaveBeenCalled();
});
