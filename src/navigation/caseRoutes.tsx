export type CaseParamList = {
  Home: undefined;
  CaseDetail: { caseId: string };
  Answer: { caseId: string };
  FollowUp: { caseId: string };
  SelfSentRequest: undefined;
};

export function renderCaseScreens() {
  return <></>;
}
