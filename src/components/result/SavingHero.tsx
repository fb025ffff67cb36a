import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { createStylesHook } from '../../theme/createStylesHook';
import type { Claim } from '../../utils/case/claimSchema';
import { formatChf, formatCompactChf } from '../../utils/format/formatNumbers';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { useCountUp } from './useCountUp';

/** From this amount on, the full type size is too wide for a 320-point screen. */
const MIN_LONG_AMOUNT_CENTS = 100_000;

export function SavingHero({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const facts = [
    [t('wizard.result.yearlySaving'), formatCompactChf(12 * claim.monthlySavingCents)],
    [t('wizard.result.newRent'), formatChf(claim.newRentCents)],
    [t('wizard.result.effectiveDate'), formatDate(claim.effectiveDate, 'medium')],
  ];
  const label = t('wizard.result.monthlySaving');
  return (
    <HeroCard>
      <View
        accessible
        role="summary"
        aria-label={t('wizard.labelledText', { label, text: formatChf(claim.monthlySavingCents) })}
      >
        <AppText variant="secondary" color="heroSecondary">
          {label}
        </AppText>
        <CountingAmount cents={claim.monthlySavingCents} />
      </View>
      <View style={styles.facts}>
        {facts.map(([factLabel, value]) => (
          <View key={factLabel} accessible>
            <AppText variant="caption" color="heroSecondary">
              {factLabel}
            </AppText>
            <AppText variant="secondary" weight="semibold" color="heroText">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

function CountingAmount({ cents }: { cents: number }) {
  const styles = useStyles();
  const progress = useCountUp();
  return (
    <AppText
      variant="amount"
      color="heroAmount"
      style={cents >= MIN_LONG_AMOUNT_CENTS && styles.longAmount}
    >
      {formatChf(Math.round(cents * progress))}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  longAmount: { fontSize: 36 },
  facts: {
    marginTop: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.heroDivider,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 8,
  },
}));
