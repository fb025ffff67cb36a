import { fireEvent, screen } from '@testing-library/react-native';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { flushEffects, openScreen, renderApp } from '../support/renderApp';

export const RENT_LABEL = 'Net rent per month';
export const DATE_LABEL = 'Last rent change, or start of lease';
export const RATE_LABEL = 'Reference rate on that notice or lease';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

/** From the empty Home to a filled lease step. */
export async function enterLease(rent = '2150', date = '2024-07-01') {
  await pressControl('Check your claim');
  await fillField(RENT_LABEL, rent);
  await fillField(DATE_LABEL, date);
}

export async function openStep(
  name: 'Lease' | 'Result' | 'Parties',
  rentCase: RentCase,
  now?: string,
) {
  const platform = await renderApp({ cases: [rentCase], now });
  await openScreen(name, { caseId: rentCase.id });
  return platform;
}
