import { useMutation } from '@tanstack/react-query';
import { deleteAllData } from '../../services/privacy/deleteAllData';
import { useServices } from '../app/useServices';
import { useDeleteRetiredInstallations } from './useInstallationCleanup';

/** `onSuccess` is called once the phone is empty. It does not wait for the server. */
export function useDeleteAllData(callbacks: { onSuccess: () => void; onError: () => void }) {
  const services = useServices();
  const deleteInstallations = useDeleteRetiredInstallations();
  const { mutate, isPending } = useMutation({
    ...callbacks,
    mutationFn: () => deleteAllData(services),
    onSettled: deleteInstallations,
  });
  return { deleteData: () => mutate(), isDeleting: isPending };
}
