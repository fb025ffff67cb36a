import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { darkColors } from '../theme/colors';
import { useColors } from '../theme/useColors';
import { renderCaseScreens } from './caseRoutes';
import { renderConciliationScreens } from './conciliationRoutes';
import { renderOfficialDataScreens } from './officialDataRoutes';
import { renderSendScreens } from './sendRoutes';
import { renderSettingsScreens } from './settingsRoutes';
import { navigationRef, Stack } from './Stack';
import { renderWizardScreens } from './wizardRoutes';

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const colors = useColors();
  const theme = useMemo(() => {
    const baseTheme = colors === darkColors ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
        {renderCaseScreens()}
        {renderWizardScreens()}
        {renderSendScreens()}
        {renderConciliationScreens()}
        {renderOfficialDataScreens()}
        {renderSettingsScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
