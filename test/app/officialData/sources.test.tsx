import { fireEvent, screen } from '@testing-library/react-native';
import { openScreen, renderApp } from '../support/renderApp';

test('states independence and that it gives no legal advice', async () => {
  await renderApp();
  await openScreen('Sources');

  expect(screen.getByText(/independent of any authority/)).toBeOnTheScreen();
  expect(screen.getByText('No legal advice')).toBeOnTheScreen();
});

test('dates the figures, the statutes and the directories', async () => {
  await renderApp({ now: '2027-01-12' });
  await openScreen('Sources');

  expect(await screen.findByText('1.25 % · as of 12 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('Newest month: November 2026')).toBeOnTheScreen();
  expect(screen.getByText('SR 221.213.11 · as of 1 Oct 2025')).toBeOnTheScreen();
  expect(screen.getByText('As of 8 Jul 2026')).toBeOnTheScreen();
});

test('carries the attributions that BFS and swisstopo require', async () => {
  await renderApp({ settings: { language: 'de' } });
  await openScreen('Sources');

  expect(
    screen.getByText(
      'Quelle: Bundesamt für Statistik (BFS), Landesindex der Konsumenten\u00adpreise',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Bundesamt für Landestopografie swisstopo/)).toBeOnTheScreen();
});

test.each([
  [
    /^Taux d’intérêt/,
    'https://www.bwo.admin.ch/fr/evolution-du-taux-de-reference-et-du-taux-dinteret-moyen',
  ],
  [/^Indice des prix/, 'https://www.bfs.admin.ch/asset/de/cc-d-05.02.08'],
  [/^Code des obligations/, 'https://www.fedlex.admin.ch/eli/cc/27/317_321_377/fr'],
])('the French link %s opens its source', async (name, expectedUrl) => {
  const platform = await renderApp({ settings: { language: 'fr' } });
  await openScreen('Sources');

  fireEvent.press(screen.getByRole('link', { name }));

  expect(platform.device.openUrl).toHaveBeenCalledWith(expectedUrl);
});
