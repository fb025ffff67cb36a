import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { useUnreadableCaseIds } from '../../hooks/app/useCases';
import { useDeleteUnreadableCases } from '../../hooks/cases/useDeleteUnreadableCases';

export function UnreadableCasesNotice() {
  const { t } = useTranslation();
  const count = useUnreadableCaseIds().length;
  const deleteUnreadableCases = useDeleteUnreadableCases();
  const [isConfirming, setIsConfirming] = useState(false);
  if (count === 0) return null;

  function confirmDeletion() {
    setIsConfirming(false);
    void deleteUnreadableCases();
  }

  return (
    <>
      <Notice
        tone="error"
        title={t('cases.home.unreadableTitle', { count })}
        text={t('cases.home.unreadableText')}
        action={{ label: t('cases.home.deleteUnreadable'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('cases.home.unreadableTitle', { count })}
        text={t('cases.home.deleteUnreadableText')}
        confirmLabel={t('cases.home.deleteForGood')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
