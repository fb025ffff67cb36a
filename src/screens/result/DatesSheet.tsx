import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/form/Chip';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { ChipRow } from '../../components/wizard/ChipRow';
import {
  NoticePeriodField,
  TerminationMonthsField,
} from '../../components/wizard/TerminationFields';
import { useFormat } from '../../locales/useFormat';
import type { Lease } from '../../utils/case/leaseSchema';
import { allMonths, calculateLastReceiptDate } from '../../utils/claim/effectiveDate';
import type { IsoDate } from '../../utils/dates/isoDate';
import { provisions } from '../../utils/law/legalParameters';
import { createDatesValues, evaluateDates, type DatesValues } from '../../utils/wizard/datesForm';
import { ProvisionLink } from './SourceLinks';

interface DatesSheetProps {
  isVisible: boolean;
  lease: Lease;
  receiptDate: IsoDate;
  onSave: (changes: Partial<Lease>) => void;
  onClose: () => void;
}

export function DatesSheet({ isVisible, lease, receiptDate, onSave, onClose }: DatesSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [values, setValues] = useState(() => createDatesValues(lease, receiptDate));
  const [hasOwnMonths, setHasOwnMonths] = useState(
    lease.terminationMonths.length < allMonths.length,
  );
  const [isErrorShown, setIsErrorShown] = useState(false);
  const terminationMonths = hasOwnMonths ? values.terminationMonths : allMonths;
  const evaluation = evaluateDates(lease, { ...values, terminationMonths }, receiptDate);
  const { minDate, effectiveDate, error } = evaluation;

  /** A chosen date belongs to the terms under which it was chosen. */
  function changeTerms(changes: Partial<DatesValues>) {
    setValues({ ...values, ...changes, chosenEffectiveDate: null });
  }

  function changeMode(isOwn: boolean) {
    setHasOwnMonths(isOwn);
    const isEveryMonth = values.terminationMonths.length === allMonths.length;
    changeTerms({ terminationMonths: isEveryMonth ? [] : values.terminationMonths });
  }

  function saveDates() {
    if (evaluation.error === null) onSave(evaluation.changes);
    else setIsErrorShown(true);
  }

  const translateError = (code: NonNullable<typeof error>) =>
    error === code ? t(`wizard.dates.errors.${code}`, { date: formatDate(minDate) }) : undefined;
  const lastReceiptDate =
    effectiveDate && calculateLastReceiptDate(effectiveDate, values.noticeMonthCount);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('wizard.dates.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveDates} />}
    >
      <AppText variant="secondary" color="textSecondary">
        {t('wizard.dates.text')}
      </AppText>
      <NoticePeriodField
        value={values.noticeMonthCount}
        onChange={(noticeMonthCount) => changeTerms({ noticeMonthCount })}
      />
      <Field label={t('wizard.dates.terminationDates')}>
        <ChipRow role="radiogroup" aria-label={t('wizard.dates.terminationDates')}>
          {[false, true].map((isOwn) => (
            <Chip
              key={String(isOwn)}
              role="radio"
              label={t(isOwn ? 'wizard.dates.certainMonths' : 'wizard.dates.anyMonthEnd')}
              isSelected={isOwn === hasOwnMonths}
              onPress={() => changeMode(isOwn)}
              style={styles.modeChip}
            />
          ))}
        </ChipRow>
      </Field>
      {hasOwnMonths && (
        <TerminationMonthsField
          value={terminationMonths}
          error={isErrorShown ? translateError('monthsMissing') : undefined}
          onChange={(months) => changeTerms({ terminationMonths: months })}
        />
      )}
      {lastReceiptDate ? (
        <DateField
          label={t('wizard.dates.effectiveDate')}
          hint={t('wizard.dates.receiptHint', { date: formatDate(lastReceiptDate) })}
          error={translateError('dateTooEarly')}
          value={effectiveDate}
          initialDate={minDate}
          minimumDate={minDate}
          onChange={(chosenEffectiveDate) => setValues({ ...values, chosenEffectiveDate })}
        />
      ) : null}
      <View>
        {values.chosenEffectiveDate !== null && (
          <LinkButton
            variant="secondary"
            label={t('wizard.dates.useEarliest')}
            onPress={() => changeTerms({})}
          />
        )}
        <ProvisionLink provision={provisions.reductionClaim} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ modeChip: { flexGrow: 1, paddingHorizontal: 8 } });
