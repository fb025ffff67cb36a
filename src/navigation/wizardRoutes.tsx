export type WizardParamList = {
  Lease: { caseId: string };
  LeaseHelp: undefined;
  Result: { caseId: string };
  Parties: { caseId: string };
};

export function renderWizardScreens() {
  return <></>;
}
