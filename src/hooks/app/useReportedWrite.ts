import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';

/** Returns a function that awaits a write, tells the user if it failed, and resolves to success. */
export function useReportedWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        showToast({ tone: 'error', text: t('common.saveFailed') });
        return false;
      }
    },
    [showToast, t],
  );
}
