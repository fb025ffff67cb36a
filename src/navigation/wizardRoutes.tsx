import { LeaseHelpScreen } from '../screens/lease/LeaseHelpScreen';
import { LeaseScreen } from '../screens/lease/LeaseScreen';
import { PartiesScreen } from '../screens/parties/PartiesScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { Stack, type ScreenProps } from './Stack';
import { withCase, type CaseScreenProps } from './withCase';
import { withLease } from './withLease';

export type WizardParamList = {
  /** The case need not exist yet. It is stored with the first entry. */
  Lease: { caseId: string };
  LeaseHelp: undefined;
  Result: { caseId: string };
  /** `isAddressRejected`: the postal partner refused the recipient's address. */
  Parties: { caseId: string; isAddressRejected?: boolean };
};

const ResultRoute = withCase<ScreenProps<'Result'>>(
  withLease<CaseScreenProps<'Result'>>(ResultScreen),
);
const PartiesRoute = withCase<ScreenProps<'Parties'>>(
  withLease<CaseScreenProps<'Parties'>>(PartiesScreen),
);

export function renderWizardScreens() {
  return (
    <>
      <Stack.Screen name="Lease" component={LeaseScreen} />
      <Stack.Screen name="LeaseHelp" component={LeaseHelpScreen} />
      <Stack.Screen name="Result" component={ResultRoute} />
      <Stack.Screen name="Parties" component={PartiesRoute} />
    </>
  );
}
