import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostedDateField } from '../../components/conciliation/PostedDateField';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { useToday } from '../../hooks/app/useToday';
import { useChangeConciliation } from '../../hooks/conciliation/useChangeConciliation';
import { resetToCase } from '../../navigation/resetToCase';
import type { CaseDeadlines } from '../../utils/case/caseDeadlines';
import type { FilingTiming } from '../../utils/conciliation/filingRules';
import type { IsoDate } from '../../utils/dates/isoDate';

interface PostedButtonProps {
  caseId: string;
  deadlines: CaseDeadlines;
  timing: FilingTiming;
  variant: 'secondary' | 'plain';
}

/** Asks for the day of posting, and returns to the case once its sheet is gone. */
export function PostedButton({ caseId, deadlines, timing, variant }: PostedButtonProps) {
  const { t } = useTranslation();
  const today = useToday();
  const changeConciliation = useChangeConciliation(caseId);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSaved = useRef(false);
  const postedDate = chosenDate ?? today;

  async function savePostedDate() {
    isSaved.current = await changeConciliation({ postedDate });
    if (isSaved.current) setIsSheetOpen(false);
  }

  return (
    <>
      {timing !== 'tooEarly' && timing !== 'filed' && (
        <Button
          variant={variant}
          label={t('conciliation.posted.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isVisible={isSheetOpen}
        title={t('conciliation.posted.title')}
        onClose={() => setIsSheetOpen(false)}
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
    </>
  );
}
