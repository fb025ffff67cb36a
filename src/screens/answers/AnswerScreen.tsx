import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerKindPicker } from '../../components/answers/AnswerKindPicker';
import { OfferFields } from '../../components/answers/OfferFields';
import { ReasonPicker } from '../../components/answers/ReasonPicker';
import { DateField } from '../../components/form/DateField';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useAnswerForm } from '../../hooks/cases/useAnswerForm';
import { useFormat } from '../../locales/useFormat';
import type { ScreenProps } from '../../navigation/Stack';
import { withSentRequest, type SentRequestScreenProps } from '../../navigation/withSentRequest';
import { isCaseFiled } from '../../utils/case/caseDeadlines';
import { calculateFilingDeadline } from '../../utils/dates/deadlines';

const fieldNames = ['kind', 'receivedDate', 'newRent', 'startDate'] as const;

function AnswerView({ navigation, rentCase, deadlines }: SentRequestScreenProps<'Answer'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const { sentDate } = deadlines;
  const { values, changeValues, getError, ...form } = useAnswerForm(rentCase, sentDate);
  const { kind, receivedDate } = values;
  const isRefusal = kind === 'partial' || kind === 'refused';
  const isFiled = isCaseFiled(rentCase);

  function submitAnswer() {
    void form.submitAnswer((submission) => {
      if (submission.kind === 'partial') navigation.replace('Offer', { caseId: rentCase.id });
      else navigation.goBack();
    });
  }

  async function removeAnswer() {
    setIsRemoving(false);
    if (await form.removeAnswer()) navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('cases.answer.header')} onBack={navigation.goBack} />}
      title={t('cases.answer.title')}
      gap={16}
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label={t(kind === 'partial' ? 'cases.answer.saveAndCheck' : 'cases.answer.save')}
          isLoading={form.isSubmitting}
          onPress={submitAnswer}
        />
      }
    >
      <ErrorSummary
        errors={fieldNames.flatMap((name) => getError(name) ?? []).map((message) => ({ message }))}
        submitCount={form.submitCount}
        scrollViewRef={scrollViewRef}
      />
      <AnswerKindPicker
        value={kind}
        error={getError('kind')}
        isExtensionOffered={!rentCase.answer}
        onChange={(newKind) => changeValues({ kind: newKind })}
      />
      {kind && (
        <DateField
          label={t('cases.answer.receivedDate')}
          hint={t(
            rentCase.answer ? 'cases.answer.firstAnswerHint' : 'cases.answer.receivedDateHint',
          )}
          value={receivedDate}
          initialDate={today}
          minimumDate={sentDate}
          maximumDate={today}
          error={getError('receivedDate')}
          onChange={(date) => changeValues({ receivedDate: date })}
        />
      )}
      {kind === 'extension' && !isFiled && (
        <Notice
          tone="accent"
          icon={Clock}
          text={t('cases.answer.extensionNotice', { date: formatDate(deadlines.filingDeadline) })}
        />
      )}
      {isRefusal && receivedDate && !isFiled && (
        <Notice
          tone="warning"
          icon={Clock}
          text={t('cases.answer.filingDeadline', {
            date: formatDate(
              calculateFilingDeadline({ sentDate, answerReceivedDate: receivedDate }),
            ),
          })}
        />
      )}
      {isRefusal && (
        <ReasonPicker value={values.reason} onChange={(reason) => changeValues({ reason })} />
      )}
      {kind === 'accepted' && (
        <OfferFields values={values} today={today} getError={getError} onChange={changeValues} />
      )}
      {rentCase.answer && (
        <LinkButton
          label={t('cases.answer.remove')}
          icon={Undo2}
          color="error"
          onPress={() => setIsRemoving(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isRemoving}
        title={t('cases.answer.removeTitle')}
        text={t('cases.answer.removeText')}
        confirmLabel={t('cases.answer.removeConfirm')}
        isDestructive
        onConfirm={removeAnswer}
        onClose={() => setIsRemoving(false)}
      />
    </Screen>
  );
}

export const AnswerScreen = withSentRequest<ScreenProps<'Answer'>>(AnswerView);
