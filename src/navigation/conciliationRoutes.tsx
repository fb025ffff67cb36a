import { AuthorityAddressScreen } from '../screens/conciliation/authority/AuthorityAddressScreen';
import { AuthorityScreen } from '../screens/conciliation/authority/AuthorityScreen';
import { ConciliationScreen } from '../screens/conciliation/ConciliationScreen';
import { FilingPartiesScreen } from '../screens/conciliation/FilingPartiesScreen';
import { FilingSignaturesScreen } from '../screens/conciliation/FilingSignaturesScreen';
import { OutcomeScreen } from '../screens/conciliation/OutcomeScreen';
import { PhotoScreen } from '../screens/conciliation/photos/PhotoScreen';
import { PhotosScreen } from '../screens/conciliation/photos/PhotosScreen';
import { PrintScreen } from '../screens/conciliation/PrintScreen';
import { PrintedPdfScreen } from '../screens/conciliation/PrintedPdfScreen';
import { ProgressScreen } from '../screens/conciliation/ProgressScreen';
import { Stack } from './Stack';

export type ConciliationParamList = {
  Conciliation: { caseId: string };
  ConciliationAuthority: { caseId: string };
  ConciliationAddress: { caseId: string };
  ConciliationParties: { caseId: string };
  ConciliationPhotos: { caseId: string };
  ConciliationPhoto: { caseId: string; photoId: string };
  ConciliationSignatures: { caseId: string };
  ConciliationPrint: { caseId: string };
  ConciliationPdf: { caseId: string };
  ConciliationProgress: { caseId: string };
  ConciliationOutcome: { caseId: string };
};

export function renderConciliationScreens() {
  return (
    <>
      <Stack.Screen name="Conciliation" getComponent={() => ConciliationScreen} />
      <Stack.Screen name="ConciliationAuthority" getComponent={() => AuthorityScreen} />
      <Stack.Screen name="ConciliationAddress" getComponent={() => AuthorityAddressScreen} />
      <Stack.Screen name="ConciliationParties" getComponent={() => FilingPartiesScreen} />
      <Stack.Screen name="ConciliationPhotos" getComponent={() => PhotosScreen} />
      <Stack.Screen name="ConciliationPhoto" getComponent={() => PhotoScreen} />
      <Stack.Screen
        name="ConciliationSignatures"
        getComponent={() => FilingSignaturesScreen}
        // A stroke that starts near the edge must not swipe back.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="ConciliationPrint" getComponent={() => PrintScreen} />
      <Stack.Screen name="ConciliationPdf" getComponent={() => PrintedPdfScreen} />
      <Stack.Screen name="ConciliationProgress" getComponent={() => ProgressScreen} />
      <Stack.Screen name="ConciliationOutcome" getComponent={() => OutcomeScreen} />
    </>
  );
}
