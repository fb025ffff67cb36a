import { DraftPdfScreen } from '../screens/send/DraftPdfScreen';
import { LetterPdfScreen } from '../screens/send/LetterPdfScreen';
import { PaymentScreen } from '../screens/send/PaymentScreen';
import { PreviewScreen } from '../screens/send/PreviewScreen';
import { RecipientScreen } from '../screens/send/RecipientScreen';
import { SignaturesScreen } from '../screens/send/SignaturesScreen';
import type { LetterKind } from '../utils/prices';
import { Stack } from './Stack';

export type SendParamList = {
  Signatures: { caseId: string };
  Preview: { caseId: string; letterKind: LetterKind };
  DraftPdf: { caseId: string; letterKind: LetterKind; isRegistered: boolean };
  Recipient: { caseId: string };
  Payment: { caseId: string; letterId: string };
  LetterPdf: { caseId: string; idempotencyKey: string };
};

export function renderSendScreens() {
  return (
    <>
      <Stack.Screen
        name="Signatures"
        getComponent={() => SignaturesScreen}
        // A stroke that starts near the edge must not swipe back.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Preview" getComponent={() => PreviewScreen} />
      <Stack.Screen name="DraftPdf" getComponent={() => DraftPdfScreen} />
      <Stack.Screen name="Recipient" getComponent={() => RecipientScreen} />
      <Stack.Screen name="Payment" getComponent={() => PaymentScreen} />
      <Stack.Screen name="LetterPdf" getComponent={() => LetterPdfScreen} />
    </>
  );
}
