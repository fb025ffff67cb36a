import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { useShowToast } from '../../components/layout/Toast';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useCases } from '../../hooks/app/useCases';
import { useToday } from '../../hooks/app/useToday';
import { useDeleteAllData } from '../../hooks/settings/useDeleteAllData';
import { getDeletionWarnings } from '../../utils/case/deletionWarnings';

function DeletionNotices() {
  const { t } = useTranslation();
  const warnings = getDeletionWarnings(useCases(), useToday());
  return (
    <>
      {warnings.queuedLetterCount > 0 && (
        <Notice
          tone="warning"
          title={t('settings.deleteData.queuedTitle', { count: warnings.queuedLetterCount })}
          text={t('settings.deleteData.queuedText')}
        />
      )}
      {warnings.hasPendingPayment && (
        <Notice tone="warning" text={t('settings.deleteData.pendingPayment')} />
      )}
      {warnings.hasOpenDeadlines && (
        <Notice tone="warning" text={t('settings.deleteData.openDeadlines')} />
      )}
      {warnings.hasOpenRefund && (
        <Notice tone="accent" text={t('settings.deleteData.openRefund')} />
      )}
    </>
  );
}

export function DeleteDataRow({ onDeleted }: { onDeleted: () => void }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { deleteData, isDeleting, isDeleted } = useDeleteAllData();

  // Leaving removes the screen that presents the sheet, so it waits until the sheet is gone.
  function leaveIfDeleted() {
    if (!isDeleted) return;
    onDeleted();
    showToast({ tone: 'success', text: t('settings.deleteData.done') });
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        tone="error"
        title={t('settings.deleteData.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isVisible={isSheetOpen && !isDeleted}
        title={t('settings.deleteData.question')}
        text={`${t('settings.deleteData.text')}\n\n${t('settings.deleteData.server')}`}
        confirmLabel={t('settings.deleteData.confirm')}
        isDestructive
        isLoading={isDeleting}
        onConfirm={deleteData}
        onDismissed={leaveIfDeleted}
        // A started deletion cannot be cancelled, so the sheet stays until it ends.
        onClose={() => setIsSheetOpen(isDeleting)}
      >
        <DeletionNotices />
      </ConfirmSheet>
    </>
  );
}
