import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { findAlternativeRates, listBaseRates } from '../../utils/claim/leasePrefill';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RateRow } from '../../utils/officialData/officialDataSchema';
import { findRateOnDate } from '../../utils/officialData/rateHistory';
import { SelectField } from '../form/SelectField';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface BaseRateFieldProps {
  rateHistory: RateRow[];
  prefillDate: IsoDate | null;
  value: number | null;
  isPrefilled: boolean;
  error: string | undefined;
  onChange: (rateBasisPoints: number) => void;
}

export function BaseRateField({
  rateHistory,
  prefillDate,
  isPrefilled,
  ...fieldProps
}: BaseRateFieldProps) {
  const { t } = useTranslation();
  const options = useMemo(
    () => listBaseRates(rateHistory).map((rate) => ({ value: rate, label: formatRate(rate) })),
    [rateHistory],
  );
  const rateOnDate = prefillDate === null ? null : findRateOnDate(rateHistory, prefillDate);
  const isCantonal = prefillDate !== null && rateOnDate === null;
  return (
    <View style={styles.field}>
      <SelectField
        {...fieldProps}
        label={t('wizard.lease.baseRate')}
        hint={isCantonal ? t('wizard.lease.cantonalRateHint') : undefined}
        placeholder={prefillDate === null ? t('wizard.lease.followsDate') : undefined}
        options={options}
      />
      {prefillDate !== null && !isCantonal && isPrefilled && (
        <PrefillHint
          alternativeRates={findAlternativeRates(rateHistory, prefillDate)}
          onSelect={fieldProps.onChange}
        />
      )}
    </View>
  );
}

interface PrefillHintProps {
  alternativeRates: number[];
  onSelect: (rateBasisPoints: number) => void;
}

/** "From your date. Does it say 1.50 % or 1.25 %?", with each rate as a button. */
function PrefillHint({ alternativeRates, onSelect }: PrefillHintProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const lastIndex = alternativeRates.length - 1;
  const renderText = (text: string) => (
    <AppText variant="secondary" color="textSecondary">
      {text}
    </AppText>
  );
  return (
    <View style={[styles.sentence, { columnGap: isTextLarge ? 8 : 4 }]}>
      {renderText(t('wizard.lease.prefilledHint'))}
      {lastIndex >= 0 && renderText(t('wizard.lease.alternativesStart'))}
      {alternativeRates.map((rate, index) => (
        <Fragment key={rate}>
          {index > 0 && index === lastIndex && renderText(t('wizard.or'))}
          <Touchable
            label={t('wizard.lease.useRate', { rate: formatRate(rate) })}
            onPress={() => onSelect(rate)}
            style={styles.rate}
          >
            <AppText variant="secondary" weight="semibold" color="accent">
              {formatRate(rate)}
            </AppText>
            {index < lastIndex - 1 && renderText(',')}
            {index === lastIndex && renderText(t('wizard.lease.alternativesEnd'))}
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  sentence: { flexDirection: 'row', flexWrap: 'wrap' },
  // The touch target extends beyond the line without moving it.
  rate: {
    flexDirection: 'row',
    paddingTop: 8,
    marginTop: -8,
    paddingBottom: 20,
    marginBottom: -20,
  },
});
