import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { costPractice } from '../../utils/law/legalParameters';
import type { LocalAnswers } from '../../utils/wizard/localAnswers';
import { ChoiceList, type Choice } from '../form/ChoiceList';
import { FieldError } from '../form/Field';
import { describeTerminationMonths } from '../wizard/describeTerminationMonths';
import { NoticePeriodField, TerminationMonthsField } from '../wizard/TerminationFields';
import { FormSection } from './FormSection';

interface QuestionProps {
  answers: LocalAnswers;
  error: string | undefined;
  onChange: (answers: Partial<LocalAnswers>) => void;
}

interface DatesQuestionProps extends QuestionProps {
  town: string;
  customaryMonths: number[];
  previewEffectiveDate: (answers: Partial<LocalAnswers>) => IsoDate;
}

export function DatesQuestion({
  town,
  customaryMonths,
  answers,
  error,
  previewEffectiveDate,
  onChange,
}: DatesQuestionProps) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormat();
  const title = t('wizard.local.datesTitle');
  const hasCustom = customaryMonths.length > 0;
  const hasLeaseDates = answers.datesAnswer === 'leaseDates';

  function describeStart(datesAnswer: LocalAnswers['datesAnswer']) {
    const date = formatDate(previewEffectiveDate({ datesAnswer }));
    return t('wizard.result.lowerRentFrom', { date });
  }

  const choices: Choice<LocalAnswers['datesAnswer']>[] = [
    {
      value: 'anyMonth',
      label: t('wizard.dates.anyMonthEnd'),
      description: describeStart('anyMonth'),
    },
    {
      value: 'leaseDates',
      label: t('wizard.local.leaseDates'),
      description: answers.terminationMonths.length > 0 ? describeStart('leaseDates') : undefined,
    },
  ];
  if (hasCustom) {
    choices.unshift({
      value: 'customary',
      label: describeTerminationMonths(t, language, customaryMonths),
      description: `${t('wizard.local.customary', { town })}\n${describeStart('customary')}`,
    });
  }
  return (
    <FormSection
      title={title}
      hint={t(hasCustom ? 'wizard.local.customaryHint' : 'wizard.local.noCustomHint')}
    >
      <ChoiceList
        label={title}
        choices={choices}
        value={answers.datesAnswer}
        onChange={(datesAnswer) => onChange({ datesAnswer })}
      />
      {error && !hasLeaseDates ? <FieldError text={error} /> : null}
      {hasLeaseDates && (
        <>
          <TerminationMonthsField
            value={answers.terminationMonths}
            error={error}
            onChange={(terminationMonths) => onChange({ terminationMonths })}
          />
          <NoticePeriodField
            value={answers.noticeMonthCount}
            onChange={(noticeMonthCount) => onChange({ noticeMonthCount })}
          />
        </>
      )}
    </FormSection>
  );
}

interface CostsQuestionProps extends QuestionProps {
  lucernePercentPerYear: number;
  previewSavingCents: (answers: Partial<LocalAnswers>) => number;
}

export function CostsQuestion({
  lucernePercentPerYear,
  answers,
  error,
  previewSavingCents,
  onChange,
}: CostsQuestionProps) {
  const { t } = useTranslation();
  const title = t('wizard.local.costsTitle');
  const rates = { lucerne: lucernePercentPerYear, default: costPractice.defaultPercentPerYear };
  const choices = (['lucerne', 'default'] as const).map((costsAnswer) => {
    const amount = formatChf(previewSavingCents({ costsAnswer }));
    return {
      value: costsAnswer,
      label: t(`wizard.local.costChoices.${costsAnswer}`, { rate: rates[costsAnswer] }),
      description: t('wizard.local.saving', { amount }),
    };
  });
  return (
    <FormSection
      title={title}
      hint={t('wizard.local.costsHint', { rate: costPractice.lucerne.percentPerYear })}
    >
      <ChoiceList
        label={title}
        choices={choices}
        value={answers.costsAnswer}
        onChange={(costsAnswer) => onChange({ costsAnswer })}
      />
      {error ? <FieldError text={error} /> : null}
    </FormSection>
  );
}
