import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { flushEffects, openScreen, renderApp, restartApp, setAppState } from '../support/renderApp';

const STALE_TITLE = 'The rate may have changed';
const AFTER_PUBLICATION = '2027-03-01T10:00:00+01:00';
const marchRow = { validFrom: '2027-03-02', rateBasisPoints: 100 };
const loweredData = {
  ...officialDataFixture,
  rateHistory: [...officialDataFixture.rateHistory, marchRow],
};

function createPlatformAfterDrop() {
  const platform = createFakePlatform();
  platform.clock.setNow(AFTER_PUBLICATION);
  platform.serverApi.officialData = loweredData;
  return platform;
}

test('Home shows the bundled rate while the server does not answer', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.serverApi, 'callFunction').mockReturnValue(new Promise(() => {}));

  await renderApp({ platform });

  expect(screen.getByText('1.25 %')).toBeOnTheScreen();
});

test('a rate fetched on launch is still there after an offline restart', async () => {
  const platform = await renderApp({ platform: createPlatformAfterDrop() });
  expect(await screen.findByText('1.00 %')).toBeOnTheScreen();

  platform.setOnline(false);
  await restartApp(platform);

  expect(screen.getByText('1.00 %')).toBeOnTheScreen();
  expect(screen.getByText('Published 1 Mar 2027 · since Mar 2027')).toBeOnTheScreen();
});

test('the rate is refreshed on resume', async () => {
  const platform = await renderApp();
  await setAppState('background');
  platform.serverApi.officialData = loweredData;

  await setAppState('active');

  expect(await screen.findByText('1.00 %')).toBeOnTheScreen();
});

test('an open app fetches the rate when it becomes stale', async () => {
  const platform = await renderApp({ now: '2027-03-01T07:30:00+01:00' });
  platform.serverApi.officialData = loweredData;

  act(() => platform.clock.setNow('2027-03-01T09:00:00+01:00'));

  expect(await screen.findByText('1.00 %')).toBeOnTheScreen();
});

test('a failed refresh keeps the rate that was fetched before', async () => {
  const platform = await renderApp({ platform: createPlatformAfterDrop() });
  await screen.findByText('1.00 %');
  platform.setOnline(false);

  await setAppState('active');

  expect(screen.getByText('1.00 %')).toBeOnTheScreen();
});

test('a fresh rate applies although the disk is too full to cache it', async () => {
  const platform = createPlatformAfterDrop();
  platform.keyValueStore.isDiskFull = true;

  await renderApp({ platform });

  expect(await screen.findByText('1.00 %')).toBeOnTheScreen();
});

test.each([
  ['is unreadable', '{"rateHistory":['],
  [
    'is older than the bundled data',
    JSON.stringify({
      ...officialDataFixture,
      rateHistory: officialDataFixture.rateHistory.filter((row) => row.validFrom < '2025-09-02'),
    }),
  ],
])('the bundled rate applies when the cache %s', async (_description, record) => {
  const platform = createFakePlatform();
  platform.keyValueStore.values.set('officialData', record);
  platform.setOnline(false);

  await renderApp({ platform });

  expect(screen.getByText('1.25 %')).toBeOnTheScreen();
});

describe('a stale rate', () => {
  async function openStaleRateHistory() {
    const platform = await renderApp({ now: AFTER_PUBLICATION });
    await openScreen('RateHistory');
    return platform;
  }

  async function pressCheckNow() {
    fireEvent.press(screen.getByRole('button', { name: 'Check now' }));
    await flushEffects();
  }

  test('is marked on Home', async () => {
    await renderApp({ now: AFTER_PUBLICATION });
    expect(screen.getByText('Published 1 Dec 2026 · may have changed')).toBeOnTheScreen();
  });

  test('loses its warning once a check brings the new row', async () => {
    const platform = await openStaleRateHistory();
    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
    platform.serverApi.officialData = loweredData;

    await pressCheckNow();

    expect(await screen.findByText('The rate is up to date: 1.00 %.')).toBeOnTheScreen();
    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });

  test('is not called up to date while the server lacks the row too', async () => {
    await openStaleRateHistory();

    await pressCheckNow();

    expect(await screen.findByText(/do not have the new official rate yet/)).toBeOnTheScreen();
    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
  });

  test('reports a check that fails', async () => {
    const platform = await openStaleRateHistory();
    platform.setOnline(false);

    await pressCheckNow();

    expect(await screen.findByText(/The rate could not be checked/)).toBeOnTheScreen();
  });
});
