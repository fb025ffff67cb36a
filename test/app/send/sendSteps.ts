import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { createSignedCase } from '../../fixtures/caseFixtures';
import { flushEffects, getCurrentRouteName, openScreen, renderApp } from '../support/renderApp';

export async function openPreview(platform?: FakePlatform) {
  const launchedPlatform = platform ?? (await renderApp({ cases: [createSignedCase()] }));
  await openScreen('Preview', { caseId: 'case-1', letterKind: 'request' });
  return launchedPlatform;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushEffects();
}

export async function chooseRegisteredMail() {
  // The testing library does not recognise the role of Android's native switch.
  fireEvent(screen.getByLabelText('Registered mail'), 'valueChange', true);
  await flushEffects();
}

export async function waitForRoute(name: string) {
  await waitFor(() => expect(getCurrentRouteName()).toBe(name));
}

/** Taps Pay & Send and waits until the payment page is open. */
export async function openPaymentPage() {
  await pressButton(/Pay & Send/);
  await waitForRoute('Payment');
}

export function getCalls(platform: FakePlatform, functionName: string) {
  return platform.serverApi.calls.filter(({ name }) => name === functionName);
}
