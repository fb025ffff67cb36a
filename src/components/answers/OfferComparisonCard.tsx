import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { compareOffer } from '../../utils/answers/compareOffer';
import type { Offer } from '../../utils/case/answerSchema';
import type { Claim } from '../../utils/case/claimSchema';
import { formatChf, formatPercent } from '../../utils/format/formatNumbers';
import { AppText } from '../ui/AppText';
import { HeroCard, RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ValueRow } from '../ui/ValueRow';

interface RentColumnProps {
  title: string;
  rent: Offer;
  savingCents: number;
  isHighlighted?: boolean;
}

function RentColumn({ title, rent, savingCents, isHighlighted = false }: RentColumnProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <View accessible style={styles.column}>
      <AppText variant="secondary" color="heroSecondary">
        {title}
      </AppText>
      <AppText
        variant="section"
        role={undefined}
        weight="bold"
        color={isHighlighted ? 'heroAmount' : 'heroText'}
        style={styles.rent}
      >
        {formatChf(rent.newRentCents)}
      </AppText>
      <AppText variant="secondary" color="heroSecondary">
        {t('cases.answer.offer.saving', { amount: formatChf(savingCents) })}
      </AppText>
      <AppText variant="secondary" color="heroSecondary">
        {t('cases.detail.hero.from', { date: formatDate(rent.startDate, 'medium') })}
      </AppText>
    </View>
  );
}

/** The offer beside the claim, and what the difference costs. */
export function OfferComparisonCard({ claim, offer }: { claim: Claim; offer: Offer }) {
  const { t } = useTranslation();
  const comparison = compareOffer(claim, offer);
  const { monthlyGapCents, delayMonthCount, impliedCostPercentPerYear } = comparison;
  const isGapShown = monthlyGapCents > 0 || delayMonthCount === 0;
  return (
    <>
      <HeroCard gap={16} style={styles.columns}>
        <RentColumn
          title={t('cases.answer.offer.claimColumn')}
          rent={{ newRentCents: claim.newRentCents, startDate: claim.effectiveDate }}
          savingCents={claim.monthlySavingCents}
          isHighlighted
        />
        <RentColumn
          title={t('cases.answer.offer.offerColumn')}
          rent={offer}
          savingCents={comparison.offeredSavingCents}
        />
      </HeroCard>
      {comparison.isClaimMet ? (
        <Notice tone="success" text={t('cases.answer.offer.claimMet')} />
      ) : (
        <RowCard>
          {isGapShown && (
            <ValueRow
              label={t('cases.answer.offer.monthlyGap')}
              value={formatChf(monthlyGapCents)}
            />
          )}
          {isGapShown && (
            <ValueRow
              label={t('cases.answer.offer.yearlyGap')}
              value={formatChf(comparison.yearlyGapCents)}
              isEmphasized
            />
          )}
          {delayMonthCount > 0 && (
            <ValueRow
              label={t('cases.answer.offer.delay', { count: delayMonthCount })}
              value={formatChf(comparison.delayCostCents)}
            />
          )}
          {impliedCostPercentPerYear !== null && (
            <AppText variant="secondary" color="textSecondary" style={styles.costRate}>
              {t('cases.answer.offer.impliedCostRate', {
                offerRate: formatPercent(impliedCostPercentPerYear),
                claimRate: formatPercent(claim.costPercentPerYear),
              })}
            </AppText>
          )}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
  rent: { marginVertical: 4 },
  costRate: { paddingVertical: 12 },
});
