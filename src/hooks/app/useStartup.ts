import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { deleteOrphanedFiles } from '../../services/storage/deleteOrphanedFiles';
import { fontAssets } from '../../theme/fontAssets';
import { useRestoreOfficialData } from '../officialData/useOfficialData';
import { useServices } from './useServices';

/** Loads the fonts and the stored data, and then hides the splash screen. It awaits no request. */
export function useStartup(): { status: 'pending' | 'error' | 'success'; retryStartup(): void } {
  const services = useServices();
  const restoreOfficialData = useRestoreOfficialData();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const storedData = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([
        services.caseStore.loadCases(),
        services.settingsStore.loadSettings(),
        restoreOfficialData(),
      ]),
    staleTime: 'static',
  });
  const status = areFontsLoaded || fontError ? storedData.status : 'pending';

  useEffect(() => {
    if (status !== 'pending') services.device.hideSplashScreen();
    if (status !== 'success') return;
    // A failed cleanup loses nothing and runs again on the next launch.
    void Promise.allSettled([
      services.fileStore.deleteTemporaryFiles(),
      deleteOrphanedFiles(services),
    ]);
  }, [services, status]);

  return { status, retryStartup: () => void storedData.refetch() };
}
