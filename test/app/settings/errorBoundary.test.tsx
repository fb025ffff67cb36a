import { fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase } from '../../fixtures/caseFixtures';
import {
  flushEffects,
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
} from '../support/renderApp';

jest.mock('../../../src/screens/settings/HelpScreen', () => ({
  HelpScreen() {
    throw new Error('Simulated render error');
  },
}));

const rentCase = createDeliveredCase();

async function renderCrashedApp() {
  const platform = await renderApp({ cases: [rentCase] });
  await openScreen('Help');
  return platform;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error keeps the data and leads back to Home', async () => {
  const platform = await renderCrashedApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  await flushEffects();

  expect(getCurrentRouteName()).toBe('Home');
  expect(screen.getByText('Lindenstrasse 14')).toBeOnTheScreen();
  expect(await readStoredCases(platform)).toEqual([rentCase]);
  expect(platform.fileStore.files.size).toBe(1);
});

test('the data can be exported from the error screen', async () => {
  const platform = await renderCrashedApp();

  fireEvent.press(screen.getByRole('button', { name: /^Export my data/ }));
  await flushEffects();

  expect(platform.sharedFiles).toHaveLength(1);
});
