import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/ui/LinkButton';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useUpdateCase } from '../../hooks/app/useUpdateCase';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import { discardAnswerDraft, findUnsavedFilingDeadline } from '../../utils/answers/unsavedAnswer';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { isAnswerQuestionDue } from '../../utils/progress/reminderPrompts';

function UnsavedAnswerNotice({ caseId, deadline }: { caseId: string; deadline: IsoDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const updateCase = useUpdateCase(caseId);
  return (
    <Notice
      tone="warning"
      title={t('cases.detail.unsavedAnswer')}
      text={t('cases.detail.unsavedAnswerText', { date: formatDate(deadline) })}
      action={{
        label: t('cases.detail.discardAnswer'),
        onPress: () => updateCase(discardAnswerDraft),
      }}
    >
      <LinkButton
        variant="secondary"
        color="warning"
        label={t('cases.detail.reviewAnswer')}
        onPress={() => navigation.navigate('Answer', { caseId })}
      />
    </Notice>
  );
}

function AnswerQuestionNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!isAnswerQuestionDue(rentCase, today)) return null;
  return (
    <Notice
      tone="warning"
      icon={Bell}
      title={t('cases.detail.answerQuestion')}
      text={t('cases.detail.answerQuestionText')}
    />
  );
}

function ExtensionNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const updateCase = useUpdateCase(rentCase.id);
  if (!rentCase.extensionRequestDate || rentCase.answer) return null;
  return (
    <Notice
      tone="accent"
      icon={Clock}
      text={t('cases.detail.extension', { date: formatDate(rentCase.extensionRequestDate) })}
      action={{
        label: t('cases.detail.removeExtension'),
        onPress: () => updateCase((storedCase) => ({ ...storedCase, extensionRequestDate: null })),
      }}
    />
  );
}

/** The notices about an answer that is missing, unsaved or postponed. */
export function AnswerNotices({ rentCase }: { rentCase: RentCase }) {
  const unsavedDeadline = findUnsavedFilingDeadline(rentCase);
  return (
    <>
      {unsavedDeadline ? (
        <UnsavedAnswerNotice caseId={rentCase.id} deadline={unsavedDeadline} />
      ) : (
        <AnswerQuestionNotice rentCase={rentCase} />
      )}
      <ExtensionNotice rentCase={rentCase} />
    </>
  );
}
