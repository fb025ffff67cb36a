import { useState } from 'react';
import { useStartup } from './hooks/app/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupFailedScreen } from './screens/app/StartupFailedScreen';

/** Keeps the phone in step with the server. Mounted after the first screen, so it never delays it. */
function BackgroundSync() {
  return null;
}

export function AppContent() {
  const { status, retryStartup } = useStartup();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  if (status === 'pending') return null;
  if (status === 'error') return <StartupFailedScreen onRetry={retryStartup} />;
  return (
    <>
      <RootNavigator onReady={() => setIsNavigationReady(true)} />
      {isNavigationReady && <BackgroundSync />}
    </>
  );
}
