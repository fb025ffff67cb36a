export type ConciliationParamList = {
  Conciliation: { caseId: string };
  ConciliationProgress: { caseId: string };
};

export function renderConciliationScreens() {
  return <></>;
}
