import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { TextField } from '../../components/form/TextField';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { BaseRateField } from '../../components/lease/BaseRateField';
import { CpiMonthField } from '../../components/lease/CpiMonthField';
import { LeaseTypeField } from '../../components/lease/LeaseTypeField';
import { NoticeDateField } from '../../components/lease/NoticeDateField';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { Notice } from '../../components/ui/Notice';
import { useLeaseForm } from '../../hooks/wizard/useLeaseForm';
import { navigationRef } from '../../navigation/Stack';
import { getWizardHeaderProps, openWizardStep } from '../../navigation/wizardNavigation';
import type { RentCase } from '../../utils/case/caseSchema';
import { hasInitialTerm } from '../../utils/case/leaseSchema';
import { getFirstDayOfMonth, toYearMonth, type YearMonth } from '../../utils/dates/isoDate';
import {
  changeAdjustmentDate,
  getMaxAdjustmentDate,
  MIN_LEASE_DATE,
} from '../../utils/wizard/leaseForm';

interface LeaseFormProps {
  rentCase: RentCase;
  ensureStored: () => Promise<boolean>;
}

export const LeaseForm = memo(function LeaseForm({ rentCase, ensureStored }: LeaseFormProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const rentInputRef = useRef<TextInput>(null);
  const { basis, values, errors, submitCount, changeValues, submitLease } = useLeaseForm(
    rentCase,
    ensureStored,
  );
  const { officialData, today } = basis;
  const { lastAdjustmentDate, noticeDate } = values;
  const prefillDate = noticeDate ?? lastAdjustmentDate;
  const summaryErrors = Object.entries(errors).flatMap(([field, message]) => {
    const onPress = field === 'netRent' ? () => rentInputRef.current?.focus() : undefined;
    return message ? [{ message, onPress }] : [];
  });

  const changeCpiMonth = useCallback(
    (chosenCpiMonth: YearMonth) => changeValues({ chosenCpiMonth }),
    [changeValues],
  );

  function showResult() {
    Keyboard.dismiss();
    void submitLease(() => openWizardStep(rentCase, 'Result'));
  }

  return (
    <Screen
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Lease')} />}
      title={t(rentCase.selfSentRequest ? 'wizard.lease.selfSentTitle' : 'wizard.lease.title')}
      scrollViewRef={scrollViewRef}
      gap={16}
      footer={<Button label={t('wizard.lease.submit')} onPress={showResult} />}
    >
      <ErrorSummary
        errors={summaryErrors}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      <TextField
        ref={rentInputRef}
        label={t('wizard.lease.netRent')}
        hint={t('wizard.lease.netRentHint')}
        error={errors.netRent}
        prefix="CHF"
        inputMode="decimal"
        enterKeyHint="done"
        value={values.netRent}
        onChangeText={(netRent) => changeValues({ netRent })}
      />
      <DateField
        label={t('wizard.lease.adjustmentDate')}
        hint={(lastAdjustmentDate ?? today) > today ? t('wizard.lease.futureDateHint') : undefined}
        error={errors.lastAdjustmentDate}
        value={lastAdjustmentDate}
        initialDate={getFirstDayOfMonth(toYearMonth(today))}
        minimumDate={MIN_LEASE_DATE}
        maximumDate={getMaxAdjustmentDate(today)}
        onChange={(date) => changeValues(changeAdjustmentDate(values, date, officialData))}
      />
      <BaseRateField
        rateHistory={officialData.rateHistory}
        prefillDate={prefillDate}
        value={values.baseRate}
        isPrefilled={values.chosenRate === null}
        error={errors.baseRate}
        onChange={(chosenRate) => changeValues({ chosenRate })}
      />
      <CpiMonthField
        prefillDate={prefillDate}
        today={today}
        value={values.baseCpiMonth}
        error={errors.baseCpiMonth}
        onChange={changeCpiMonth}
      />
      <View style={styles.helpLink}>
        <LinkButton
          icon={CircleHelp}
          label={t('wizard.lease.help')}
          onPress={() => navigationRef.navigate('LeaseHelp')}
        />
      </View>
      <LeaseTypeField
        value={values.leaseType}
        onChange={(leaseType) => changeValues({ leaseType })}
      />
      {values.leaseType === 'indexed' && (
        <Notice tone="accent" text={t('wizard.lease.indexedRateHint')} />
      )}
      {hasInitialTerm(values.leaseType) && (
        <DateField
          label={t('wizard.lease.termEnd')}
          hint={t('wizard.lease.termEndHint')}
          error={errors.firstTerminationDate}
          value={values.firstTerminationDate}
          initialDate={today}
          onChange={(firstTerminationDate) => changeValues({ firstTerminationDate })}
        />
      )}
      {lastAdjustmentDate !== null && (
        <NoticeDateField
          lastAdjustmentDate={lastAdjustmentDate}
          today={today}
          value={noticeDate}
          error={errors.noticeDate}
          onChange={(date) => changeValues({ noticeDate: date })}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ helpLink: { marginVertical: -8 } });
