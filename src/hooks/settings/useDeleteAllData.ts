import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { deleteAllData } from '../../services/privacy/deleteAllData';
import { useServices } from '../app/useServices';
import { useDeleteRetiredInstallations } from './useInstallationCleanup';

/** `isDeleted` is true once the phone is empty. It does not wait for the server. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const deleteInstallations = useDeleteRetiredInstallations();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => deleteAllData(services),
    onSuccess: deleteInstallations,
    onError: () => showToast({ tone: 'error', text: t('settings.deleteData.failed') }),
  });
  return { deleteData: () => mutate(), isDeleting: isPending, isDeleted: isSuccess };
}
