import { fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { fakeViews } from '../fakes/fakeViews';
import { createDeliveredCase } from '../fixtures/caseFixtures';
import {
  flushEffects,
  getCurrentRouteName,
  renderApp,
  restartApp,
  setAppState,
} from './support/renderApp';

test('offers a retry when storage cannot be read at launch', async () => {
  const platform = createFakePlatform();
  jest.spyOn(platform.keyValueStore, 'getKeys').mockRejectedValueOnce(new Error('Locked'));
  const App = createApp({ services: platform, views: fakeViews });
  render(<App />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await flushEffects();

  expect(getCurrentRouteName()).toBe('Home');
});

test('deletes files that belong to no case at launch', async () => {
  const platform = await renderApp({ cases: [createDeliveredCase()] });
  await platform.fileStore.writeFile('cases/deleted-case/letter.pdf', new Uint8Array(1));

  await restartApp(platform);

  expect([...platform.fileStore.files.keys()]).toEqual(['cases/case-1/key-request.pdf']);
});

test('applies a changed system language on resume', async () => {
  const platform = await renderApp();

  platform.device.getLanguageCodes.mockReturnValue(['fr']);
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Réglages' })).toBeOnTheScreen();
});
