export type OfficialDataParamList = {
  RateHistory: { baseRateBasisPoints?: number } | undefined;
  Sources: undefined;
};

export function renderOfficialDataScreens() {
  return <></>;
}
