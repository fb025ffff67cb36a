import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferFields } from '../../components/answers/OfferFields';
import { ChoiceList } from '../../components/form/ChoiceList';
import { DateField } from '../../components/form/DateField';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { FieldError } from '../../components/form/Field';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useOutcomeForm } from '../../hooks/conciliation/useOutcomeForm';
import { resetToCase } from '../../navigation/resetToCase';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getRequestDispatch } from '../../utils/case/caseDeadlines';
import { outcomeKinds } from '../../utils/conciliation/outcomeForm';

const fieldNames = ['kind', 'date', 'newRent', 'startDate'] as const;

function OutcomeForm({ navigation, rentCase }: CaseScreenProps<'ConciliationOutcome'>) {
  const { t } = useTranslation();
  const today = useToday();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const sentDate = getRequestDispatch(rentCase)?.sentDate ?? today;
  const {
    values,
    changeValues,
    getError,
    submitCount,
    isSubmitting,
    submitOutcome,
    removeOutcome,
  } = useOutcomeForm(rentCase, sentDate, () => resetToCase(rentCase.id));
  const errors = fieldNames.flatMap((name) => getError(name) ?? []).map((message) => ({ message }));
  const kindError = getError('kind');

  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.outcome.title')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitOutcome} />}
      scrollViewRef={scrollViewRef}
      gap={16}
    >
      <ErrorSummary errors={errors} submitCount={submitCount} scrollViewRef={scrollViewRef} />
      <ChoiceList
        label={t('conciliation.outcome.title')}
        choices={outcomeKinds.map((value) => ({
          value,
          label: t(`conciliation.outcome.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={(kind) => changeValues({ kind })}
      />
      {kindError ? <FieldError text={kindError} /> : null}
      {values.kind === 'noAgreement' && (
        <Notice tone="warning" text={t('conciliation.outcome.noAgreementText')} />
      )}
      {values.kind === 'agreement' && (
        <OfferFields values={values} today={today} getError={getError} onChange={changeValues} />
      )}
      <DateField
        label={t('conciliation.outcome.date')}
        value={values.date}
        initialDate={today}
        minimumDate={sentDate}
        maximumDate={today}
        error={getError('date')}
        onChange={(date) => changeValues({ date })}
      />
      {rentCase.conciliation?.outcome && (
        <LinkButton
          color="error"
          label={t('conciliation.outcome.remove')}
          onPress={removeOutcome}
        />
      )}
    </Screen>
  );
}

export const OutcomeScreen = withCase(OutcomeForm);
