import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostedDateField } from '../../components/conciliation/PostedDateField';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { useToday } from '../../hooks/app/useToday';
import { useChangeConciliation } from '../../hooks/conciliation/useChangeConciliation';
import { resetToCase } from '../../navigation/resetToCase';
import type { CaseDeadlines } from '../../utils/case/caseDeadlines';
import type { IsoDate } from '../../utils/dates/isoDate';

interface PostedSheetProps {
  caseId: string;
  deadlines: CaseDeadlines;
  isVisible: boolean;
  onClose: () => void;
}

/** Records the day of posting, then returns to the case once the sheet is gone. */
export function PostedSheet({ caseId, deadlines, isVisible, onClose }: PostedSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const changeConciliation = useChangeConciliation(caseId);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const isSaved = useRef(false);
  const postedDate = chosenDate ?? today;

  async function savePostedDate() {
    isSaved.current = await changeConciliation({ postedDate });
    if (isSaved.current) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('conciliation.posted.title')}
      onClose={onClose}
      onDismissed={() => isSaved.current && resetToCase(caseId)}
      footer={<Button label={t('common.save')} onPress={savePostedDate} />}
    >
      <PostedDateField
        value={postedDate}
        deadlines={deadlines}
        today={today}
        onChange={setChosenDate}
      />
    </Sheet>
  );
}
