import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { flushEffects, openScreen, renderApp, restartApp, setAppState } from '../support/renderApp';

async function renderSettings(platform = createFakePlatform()) {
  await renderApp({ platform });
  await pressControl('Settings');
  return platform;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Senkli, version 1.0.0')).toBeOnTheScreen();
});

test('a chosen language applies at once and after a restart', async () => {
  const platform = await renderSettings();

  await pressControl('Language, English');
  await pressControl('Français', 'radio');

  expect(screen.getByText('Réglages')).toBeOnTheScreen();
  await restartApp(platform);
  await openScreen('Settings');
  expect(screen.getByRole('button', { name: 'Langue, Français' })).toBeOnTheScreen();
});

test('the language can follow the phone again', async () => {
  await renderApp({ settings: { language: 'de' } });
  await openScreen('Settings');

  await pressControl('Sprache, Deutsch');
  await pressControl('Wie das Telefon', 'radio');

  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
});

test('the permission row prompts when the user has not decided', async () => {
  await renderSettings();

  await pressControl(/^Permission, Not asked yet/);

  expect(screen.getByText('Notifications are allowed')).toBeOnTheScreen();
});

test('a denied permission leads to the system settings and updates on return', async () => {
  const platform = createFakePlatform();
  platform.pushChannel.permission = 'denied';
  await renderSettings(platform);

  await pressControl(/^Permission, Off/, 'link');
  expect(platform.device.openSystemSettings).toHaveBeenCalled();
  platform.pushChannel.permission = 'granted';
  await setAppState('active');

  expect(screen.getByText('Notifications are allowed')).toBeOnTheScreen();
});

test('checking the rate again shows the new rate and the date of the check', async () => {
  const platform = await renderSettings();
  const { officialData } = platform.serverApi;
  platform.serverApi.officialData = {
    ...officialData,
    rateHistory: [...officialData.rateHistory, { validFrom: '2027-01-09', rateBasisPoints: 100 }],
  };

  await pressControl(/^Check the rate again/);

  expect(screen.getByText(/^1\.00\s%, as of 10\sJan\s2027$/)).toBeOnTheScreen();
});

test('checking the rate offline reports the failure', async () => {
  const platform = await renderSettings();
  platform.setOnline(false);

  await pressControl(/^Check the rate again/);

  expect(await screen.findByText(/The rate could not be checked/)).toBeOnTheScreen();
});

test('Privacy names the e-mail address, the retention periods and the operator', async () => {
  const platform = await renderSettings();

  await pressControl('Privacy');

  expect(screen.getByText(/The e-mail address .* on the payment page/)).toBeOnTheScreen();
  expect(screen.getByText(/Pingen keeps the PDF for up to 12 months/)).toBeOnTheScreen();
  expect(screen.getByText(/^400 days after the order is finished, or 30 days/)).toBeOnTheScreen();
  expect(screen.getByText(/^Muster Betrieb GmbH/)).toBeOnTheScreen();
  await pressControl('Contact, operator@\u200bexample.test', 'link');
  expect(platform.device.openUrl).toHaveBeenCalledWith(
    'mailto:operator@example.test?subject=Senkli%201.0.0',
  );
});

test('Terms state the prices and the provider', async () => {
  await renderSettings();

  await pressControl('Terms');

  expect(screen.getByText(/9\.90 to CHF\s29\.90 .*6\.90\. .*7\.90/)).toBeOnTheScreen();
  expect(screen.getByText(/Musterweg 1\s8000 Zürich$/)).toBeOnTheScreen();
});

test('Help expands an answer and links its article', async () => {
  const platform = await renderSettings();
  await pressControl('Help');
  expect(screen.queryByText(/contest it at the conciliation authority/)).toBeNull();

  await pressControl('Can I be evicted for this?');
  await pressControl(/271a/, 'link');

  expect(screen.getByText(/contest it at the conciliation authority/)).toBeOnTheScreen();
  expect(platform.device.openUrl).toHaveBeenCalledWith(expect.stringMatching(/#art_271_a$/));
});
