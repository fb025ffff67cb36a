import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { useServices } from './useServices';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  return (url) => {
    device.openUrl(url).catch(() => showToast({ tone: 'error', text: t('common.openFailed') }));
  };
}
