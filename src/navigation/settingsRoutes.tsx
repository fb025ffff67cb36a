import { HelpScreen } from '../screens/settings/HelpScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import { Stack } from './Stack';

export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
  Help: undefined;
};

export function renderSettingsScreens() {
  return (
    <>
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      <Stack.Screen name="Help" getComponent={() => HelpScreen} />
    </>
  );
}
