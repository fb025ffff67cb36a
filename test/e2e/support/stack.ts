import { expect } from '@playwright/test';
import type { LetterEventName } from '../../../dev/fakes/pingen/createPingenOrganisation';
import { createControlClient } from './createControlClient';

export const stack = createControlClient('stack');
export const stripe = createControlClient('stripe');
export const pingen = createControlClient('pingen');
export const officialData = createControlClient('officialData');
export const pushRelay = createControlClient('push');

async function getNewestLetter() {
  const letter = (await pingen.listLetters()).at(-1);
  if (!letter) throw new Error('The postal partner has no letter');
  return letter;
}

/** Waits until the newest letter can have the event `name`, and sends its webhook. */
export async function emitLetterEvent(name: LetterEventName, reason?: string): Promise<void> {
  await expect.poll(async () => (await getNewestLetter()).possibleEvents).toContain(name);
  await pingen.emitLetterEvent((await getNewestLetter()).id, name, reason);
}
