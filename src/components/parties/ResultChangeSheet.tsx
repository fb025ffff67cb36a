import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import type { PositiveClaimResult } from '../../utils/claim/calculateClaim';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateRequestPriceCents } from '../../utils/prices';
import type { ResultChange } from '../../utils/wizard/partiesStep';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

interface ResultChangeSheetProps {
  change: ResultChange;
  /** A request that is already sent has no price and no send-by date. */
  isSelfSent: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function ResultChangeSheet({
  change,
  isSelfSent,
  onAccept,
  onClose,
}: ResultChangeSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function listValues({ claim, sendByDate }: PositiveClaimResult) {
    const priceCents = calculateRequestPriceCents(claim.monthlySavingCents);
    const claimValues = [
      { label: t('wizard.result.monthlySaving'), value: formatChf(claim.monthlySavingCents) },
      { label: t('wizard.dates.effectiveDate'), value: formatDate(claim.effectiveDate) },
    ];
    const mailingValues = [
      { label: t('wizard.local.changed.sendBy'), value: formatDate(sendByDate) },
      { label: t('wizard.local.changed.price'), value: formatChf(priceCents) },
    ];
    return isSelfSent ? claimValues : [...claimValues, ...mailingValues];
  }

  const previousValues = listValues(change.previous).map(({ value }) => value);
  return (
    <Sheet
      isVisible
      title={t('wizard.local.changed.title')}
      onClose={onClose}
      footer={<Button label={t('wizard.local.changed.submit')} onPress={onAccept} />}
    >
      <RowCard>
        {listValues(change.next).map(({ label, value }, index) => {
          const previousValue = previousValues[index] ?? value;
          const isChanged = value !== previousValue;
          return (
            <View key={label} accessible style={styles.row}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText
                weight={isChanged ? 'bold' : 'regular'}
                color={isChanged ? 'accent' : 'text'}
              >
                {value}
              </AppText>
              {isChanged && (
                <AppText variant="secondary" color="textSecondary">
                  {t('wizard.local.changed.previous', { value: previousValue })}
                </AppText>
              )}
            </View>
          );
        })}
      </RowCard>
      <AppText color="textSecondary">{t('wizard.local.changed.text')}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
