import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/form/Chip';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/wizard/ChipRow';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import type { Lease } from '../../utils/case/leaseSchema';
import type { ClaimFigures } from '../../utils/claim/calculateClaim';
import { calculateReduction } from '../../utils/claim/calculateReduction';
import { formatChf } from '../../utils/format/formatNumbers';
import { parseCostRate } from '../../utils/input/parseCostRate';
import { costPractice, provisions } from '../../utils/law/legalParameters';
import { ProvisionLink, SourceLink } from './SourceLinks';

const { defaultPercentPerYear, maxPercentPerYear, lucerne } = costPractice;
const commonRates = [0, lucerne.percentPerYear, defaultPercentPerYear, maxPercentPerYear];

interface CostsSheetProps {
  isVisible: boolean;
  figures: ClaimFigures;
  onSave: (changes: Partial<Lease>) => void;
  onClose: () => void;
}

export function CostsSheet({ isVisible, figures, onSave, onClose }: CostsSheetProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [text, setText] = useState(String(figures.costPercentPerYear));
  const [isErrorShown, setIsErrorShown] = useState(false);
  const parsedRate = parseCostRate(text);
  const rate = parsedRate.kind === 'valid' ? parsedRate.percentPerYear : null;

  function describeSaving(costPercentPerYear: number) {
    const { monthlySavingCents } = calculateReduction({ ...figures, costPercentPerYear });
    return monthlySavingCents > 0
      ? t('wizard.explain.costs.saving', { amount: formatChf(monthlySavingCents) })
      : t('wizard.explain.costs.noSaving');
  }

  function saveRate() {
    if (rate === null) return setIsErrorShown(true);
    // Keeping the default answers nothing, so Lucerne's practice is still asked about.
    onSave({ costPercentPerYear: rate, isCostRateConfirmed: rate !== defaultPercentPerYear });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('wizard.result.costs')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveRate} />}
    >
      <TextField
        label={t('wizard.explain.costs.rate')}
        hint={rate === null ? undefined : describeSaving(rate)}
        error={
          isErrorShown && parsedRate.kind === 'invalid'
            ? t(`wizard.explain.costs.errors.${parsedRate.reason}`, { maxRate: maxPercentPerYear })
            : undefined
        }
        suffix="%"
        inputMode="decimal"
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
      />
      <ChipRow role="radiogroup" aria-label={t('wizard.explain.costs.commonRates')}>
        {commonRates.map((commonRate) => (
          <Chip
            key={commonRate}
            role="radio"
            label={`${commonRate}\u00a0%`}
            isSelected={commonRate === rate}
            onPress={() => setText(String(commonRate))}
            style={[styles.rateChip, isTextLarge && styles.halfWidthChip]}
          />
        ))}
      </ChipRow>
      <AppText color="textSecondary">
        {t('wizard.explain.costs.text', {
          defaultRate: defaultPercentPerYear,
          lucerneRate: lucerne.percentPerYear,
        })}
      </AppText>
      <View>
        <ProvisionLink provision={provisions.costIncreases} />
        <SourceLink label={t('wizard.explain.costs.zurichSource')} url={costPractice.url} />
        <SourceLink label={t('wizard.explain.costs.lucerneSource')} url={lucerne.url} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rateChip: { flexGrow: 1, paddingHorizontal: 8 },
  halfWidthChip: { flexBasis: '40%' },
});
