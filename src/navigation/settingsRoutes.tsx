export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
  Help: undefined;
};

export function renderSettingsScreens() {
  return <></>;
}
