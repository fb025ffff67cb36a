import { fireEvent, screen } from '@testing-library/react-native';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { flushEffects, openScreen, renderApp } from '../support/renderApp';

/** Launches the app on `date` and opens the first of `cases`. */
export async function openCase(date: string, ...cases: RentCase[]) {
  const platform = await renderApp({ cases, now: date });
  await openScreen('CaseDetail', { caseId: cases[0].id });
  return platform;
}

/** An open sheet renders last, so its button wins over one of the same name beneath it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushEffects();
}

export async function selectRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushEffects();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

export async function selectMenuItem(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}
