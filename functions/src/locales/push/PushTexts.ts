import type { LetterKind } from '../../../../src/utils/prices';

export interface PushText {
  title: string;
  body: string;
}

/** Pushes appear on lock screens and pass through Apple and Google: no name, no address. */
export interface PushTexts {
  /** Each name starts a sentence and is passed to the texts below as `letter`. */
  letterNames: Record<LetterKind, string>;
  handedOver(letter: string): PushText;
  handedOverRegistered(letter: string): PushText;
  delivered(letter: string): PushText;
  requestDelivered(letter: string, responseDeadline: string): PushText;
  failed(letter: string, refundAmount: string): PushText;
  returned(letter: string): PushText;
  rateDrop(rate: string, previousRate: string): PushText;
}
