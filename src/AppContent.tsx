import { useState } from 'react';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { useStartup } from './hooks/app/useStartup';
import { useNotificationSync } from './hooks/notifications/useNotificationSync';
import { useOfficialDataSync } from './hooks/officialData/useOfficialDataSync';
import { useOrderSync } from './hooks/send/useOrders';
import { usePdfCleanup } from './hooks/send/usePdf';
import { useInstallationCleanup } from './hooks/settings/useInstallationCleanup';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupFailedScreen } from './screens/app/StartupFailedScreen';
import { CrashScreen } from './screens/settings/CrashScreen';

/** Keeps the phone in step with the server. Mounted after the first screen, so it never delays it. */
function BackgroundSync() {
  useOfficialDataSync();
  useOrderSync();
  useNotificationSync();
  useInstallationCleanup();
  usePdfCleanup();
  return null;
}

export function AppContent() {
  const { status, retryStartup } = useStartup();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  if (status === 'pending') return null;
  if (status === 'error') return <StartupFailedScreen onRetry={retryStartup} />;
  return (
    <ErrorBoundary Fallback={CrashScreen}>
      <RootNavigator onReady={() => setIsNavigationReady(true)} />
      {isNavigationReady && <BackgroundSync />}
    </ErrorBoundary>
  );
}
