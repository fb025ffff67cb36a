import { fireEvent, screen } from '@testing-library/react-native';
import { createDraftCase, createParties, createSignedCase } from '../../fixtures/caseFixtures';
import { addSignature, drawStroke } from '../support/drawSignature';
import {
  flushEffects,
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openSignatures(rentCase = createDraftCase({ parties: createParties() }), now?) {
  const platform = await renderApp({ cases: [rentCase], now });
  await openScreen('Signatures', { caseId: rentCase.id });
  return platform;
}

async function pressNext() {
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await flushEffects();
}

test('acceptance check 4: a missing second signature blocks Next and names that tenant', async () => {
  await openSignatures();
  await addSignature(0);

  await pressNext();

  expect(getCurrentRouteName()).toBe('Signatures');
  expect(screen.getAllByText('Luca Muster still needs to sign and tap Accept.')).toHaveLength(2);
  expect(screen.queryByText(/Anna Muster still needs/)).toBeNull();
});

test('opens the preview once every tenant has signed', async () => {
  await openSignatures();
  await addSignature(0);
  await addSignature(1);

  await pressNext();

  expect(getCurrentRouteName()).toBe('Preview');
});

test('refuses a single dot', async () => {
  await openSignatures();
  drawStroke(0, [{ x: 50, y: 50 }]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Accept' })[0]);

  expect(screen.getByText(/too small for a signature/)).toBeOnTheScreen();
});

test('Clear discards the strokes', async () => {
  await openSignatures();
  drawStroke(0);

  fireEvent.press(screen.getAllByRole('button', { name: 'Clear' })[0]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Accept' })[0]);

  expect(screen.getByText('Draw your signature first.')).toBeOnTheScreen();
});

test('an accepted signature survives a restart', async () => {
  const platform = await openSignatures();
  await addSignature(0);

  await restartApp(platform);
  await openScreen('Signatures', { caseId: 'case-1' });

  expect(screen.getByRole('button', { name: 'Sign again: Anna Muster' })).toBeOnTheScreen();
});

test('Sign again removes only that signature', async () => {
  const platform = await openSignatures(createSignedCase());

  fireEvent.press(screen.getByRole('button', { name: 'Sign again: Luca Muster' }));
  await flushEffects();

  const [storedCase] = await readStoredCases(platform);
  expect(storedCase.signedTerms.signatures.map(Boolean)).toEqual([true, false]);
});

test('changed parties ask for new signatures', async () => {
  const parties = createParties({ tenantNames: ['Anna Muster', 'Lea Muster'] });

  await openSignatures({ ...createSignedCase(), parties });

  expect(screen.getByText(/details in the letter have changed/)).toBeOnTheScreen();
  expect(screen.queryByText('Signed')).toBeNull();
});

test('a new day with the same figures keeps the signatures', async () => {
  await openSignatures(createSignedCase(), '2027-01-20');

  expect(screen.getAllByText('Signed')).toHaveLength(2);
});

test('a passed send-by date shows the old and the new start of the lower rent', async () => {
  await openSignatures(createSignedCase(), '2027-01-27');

  expect(screen.getByText('1 May 2027 → 1 June 2027')).toBeOnTheScreen();
});
