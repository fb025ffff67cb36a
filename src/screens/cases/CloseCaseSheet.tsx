import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useUpdateCase } from '../../hooks/app/useUpdateCase';
import { useFormat } from '../../locales/useFormat';
import { getOpenFilingDeadline } from '../../utils/case/caseDeadlines';
import { isQueuedLetter } from '../../utils/case/caseLetters';
import type { RentCase } from '../../utils/case/caseSchema';

interface CloseCaseSheetProps {
  rentCase: RentCase;
  isVisible: boolean;
  onClose: () => void;
}

export function CloseCaseSheet({ rentCase, isVisible, onClose }: CloseCaseSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const updateCase = useUpdateCase(rentCase.id);
  const filingDeadline = getOpenFilingDeadline(rentCase);

  function closeCase() {
    onClose();
    void updateCase((storedCase) => ({ ...storedCase, closedDate: today }));
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('cases.detail.closeTitle')}
      text={t('cases.detail.closeText')}
      confirmLabel={t('cases.detail.actions.closeCase')}
      onConfirm={closeCase}
      onClose={onClose}
    >
      {filingDeadline && filingDeadline >= today && (
        <Notice
          tone="warning"
          text={t('cases.detail.closeWarning', { date: formatDate(filingDeadline) })}
        />
      )}
      {rentCase.letters.some(isQueuedLetter) && (
        <Notice tone="accent" text={t('cases.detail.closeQueuedWarning')} />
      )}
    </ConfirmSheet>
  );
}
