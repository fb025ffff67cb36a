import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/form/ChoiceList';
import { DateField } from '../../components/form/DateField';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Field } from '../../components/form/Field';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { useCases } from '../../hooks/app/useCases';
import { useToday } from '../../hooks/app/useToday';
import { useSelfSentForm } from '../../hooks/cases/useSelfSentForm';
import { resetToCase } from '../../navigation/resetToCase';
import type { ScreenProps } from '../../navigation/Stack';

const fieldNames = ['sentDate', 'isRegistered', 'deliveredDate'] as const;

export function SelfSentRequestScreen({ navigation, route }: ScreenProps<'SelfSentRequest'>) {
  const { t } = useTranslation();
  const today = useToday();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const rentCase = useCases().find(({ id }) => id === route.params?.caseId);
  const { values, changeValues, getError, ...form } = useSelfSentForm(rentCase);

  return (
    <Screen
      header={<Header title={t('cases.selfSent.header')} onBack={navigation.goBack} />}
      title={t('cases.selfSent.title')}
      introduction={t('cases.selfSent.introduction')}
      gap={16}
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label={t(rentCase ? 'common.save' : 'cases.selfSent.submit')}
          isLoading={form.isSubmitting}
          onPress={() => form.submitRequest(resetToCase)}
        />
      }
    >
      <ErrorSummary
        errors={fieldNames.flatMap((name) => getError(name) ?? []).map((message) => ({ message }))}
        submitCount={form.submitCount}
        scrollViewRef={scrollViewRef}
      />
      <DateField
        label={t('cases.selfSent.sentDate')}
        hint={t('cases.selfSent.sentDateHint')}
        value={values.sentDate}
        initialDate={today}
        maximumDate={today}
        error={getError('sentDate')}
        onChange={(sentDate) => changeValues({ sentDate })}
      />
      <Field label={t('cases.selfSent.mailClass')} error={getError('isRegistered')}>
        <ChoiceList
          label={t('cases.selfSent.mailClass')}
          choices={[
            { value: true, label: t('cases.selfSent.registered') },
            { value: false, label: t('cases.selfSent.ordinary') },
          ]}
          value={values.isRegistered}
          onChange={(isRegistered) => changeValues({ isRegistered })}
        />
      </Field>
      {values.isRegistered && (
        <DateField
          label={t('cases.selfSent.deliveredDate')}
          hint={t('cases.selfSent.deliveredDateHint')}
          value={values.deliveredDate}
          initialDate={values.sentDate ?? today}
          minimumDate={values.sentDate ?? undefined}
          maximumDate={today}
          error={getError('deliveredDate')}
          onChange={(deliveredDate) => changeValues({ deliveredDate })}
        />
      )}
      {values.isRegistered && values.deliveredDate && (
        <LinkButton
          variant="secondary"
          label={t('cases.selfSent.clearDeliveredDate')}
          onPress={() => changeValues({ deliveredDate: null })}
        />
      )}
    </Screen>
  );
}
