import { useCallback, useEffect } from 'react';
import { deleteRetiredInstallations } from '../../services/privacy/retiredInstallTokens';
import { useOnResume } from '../app/useOnResume';
import { useServices } from '../app/useServices';

/** Returns a function that asks the server to delete retired installations. It never throws. */
export function useDeleteRetiredInstallations(): () => void {
  const services = useServices();
  // A failed attempt keeps the tokens, and `useInstallationCleanup` repeats it.
  return useCallback(
    () => void deleteRetiredInstallations(services).catch(() => undefined),
    [services],
  );
}

/** Finishes a deletion that was made offline, on each launch and resume. */
export function useInstallationCleanup(): void {
  const deleteInstallations = useDeleteRetiredInstallations();
  useEffect(deleteInstallations, [deleteInstallations]);
  useOnResume(deleteInstallations);
}
