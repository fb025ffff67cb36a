import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { ToastProvider } from './components/layout/Toast';
import { PlatformViewsContext, type PlatformViews } from './components/platform/PlatformViews';
import { useOnResume } from './hooks/app/useOnResume';
import { ServicesContext } from './hooks/app/useServices';
import { createI18n } from './locales/createI18n';
import { createAppServices, type AppServices } from './services/createAppServices';
import type { PlatformServices } from './services/PlatformServices';
import { selectLanguage } from './utils/language';

/** Creates the translations, and a function that applies a change of the selected language. */
function createAppI18n({ settingsStore, device }: AppServices) {
  const getLanguage = () =>
    settingsStore.state.getState().language ?? selectLanguage(device.getLanguageCodes());
  const i18n = createI18n(getLanguage());
  function updateLanguage() {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }
  settingsStore.state.subscribe(updateLanguage);
  return { i18n, updateLanguage };
}

function createQueryClient() {
  // Queries also read local storage, so they never pause offline. Each caller decides on retries.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnWindowFocus: false, gcTime: 0 },
      // An unobserved mutation is checked at this interval until it settles, so 0 would spin.
      mutations: { ...options, gcTime: 1000 },
    },
  });
}

/** Returns the root component, wired to the services and views of an entry point. */
export function createApp(platform: {
  services: PlatformServices;
  views: PlatformViews;
}): ComponentType {
  const services = createAppServices(platform.services);
  const { i18n, updateLanguage } = createAppI18n(services);
  const queryClient = createQueryClient();
  return function App() {
    // Android can keep the process running when the system's or the app's language changes.
    useOnResume(updateLanguage);
    return (
      <ServicesContext value={services}>
        <PlatformViewsContext value={platform.views}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <KeyboardProvider>
                    <ToastProvider>
                      <StatusBar style="auto" />
                      <AppContent />
                    </ToastProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </QueryClientProvider>
        </PlatformViewsContext>
      </ServicesContext>
    );
  };
}
