import type { LetterKind } from '../utils/prices';

export type SendParamList = {
  Signatures: { caseId: string };
  Preview: { caseId: string; letterKind: LetterKind };
  Payment: { caseId: string; idempotencyKey: string };
  LetterPdf: { caseId: string; idempotencyKey: string };
};

export function renderSendScreens() {
  return <></>;
}
