import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useToday } from '../../hooks/app/useToday';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import { getCalendarEntries } from '../../utils/calendar/getCalendarEntries';
import { isCaseFiled } from '../../utils/case/caseDeadlines';
import { isActiveLetter, isPaidLetter } from '../../utils/case/caseLetters';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Letter } from '../../utils/case/letterSchema';
import { hasFollowUpDetails } from '../../utils/progress/followUps';
import { AddToCalendarRow } from '../notifications/AddToCalendarRow';

/** The letters of a case, and the rows that lead to its other details. */
export function CaseDocuments({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const { resumeCase } = useOpenWizard();
  const caseId = rentCase.id;

  function describePdf(letter: Letter) {
    if (!isActiveLetter(letter)) return t('cases.detail.viewUnsentPdf');
    return t('cases.detail.viewPdf', { date: formatDate(letter.letterDate, 'medium') });
  }

  const rows = [
    ...rentCase.letters
      .filter(isPaidLetter)
      .map((letter) => (
        <ListRow
          key={letter.idempotencyKey}
          icon={FileText}
          title={t(`common.letterKinds.${letter.kind}`)}
          subtitle={describePdf(letter)}
          onPress={() =>
            navigation.navigate('LetterPdf', { caseId, idempotencyKey: letter.idempotencyKey })
          }
        />
      )),
    rentCase.selfSentRequest && !hasFollowUpDetails(rentCase) && (
      <ListRow
        key="details"
        icon={Signature}
        title={t('cases.detail.completeDetails')}
        subtitle={t('cases.detail.completeDetailsText')}
        onPress={() => resumeCase(caseId)}
      />
    ),
    (isCaseFiled(rentCase) || rentCase.conciliation?.outcome) && (
      <ListRow
        key="conciliation"
        icon={Scale}
        title={t('cases.detail.conciliation')}
        subtitle={t('cases.detail.conciliationText')}
        onPress={() => navigation.navigate('ConciliationProgress', { caseId })}
      />
    ),
    getCalendarEntries(rentCase, today).length > 0 && (
      <AddToCalendarRow key="calendar" rentCase={rentCase} />
    ),
  ].filter(Boolean);

  return rows.length > 0 ? <RowCard>{rows}</RowCard> : null;
}
