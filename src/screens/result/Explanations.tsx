import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { RowCard } from '../../components/ui/Card';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormat } from '../../locales/useFormat';
import type { ClaimFigures } from '../../utils/claim/calculateClaim';
import { countRateSteps, sumRateStepPercent } from '../../utils/claim/calculateReduction';
import {
  formatChf,
  formatCpiValue,
  formatPercent,
  formatRate,
  formatSignedPercent,
} from '../../utils/format/formatNumbers';
import { legalParameters, provisions } from '../../utils/law/legalParameters';
import { CPI_TABLE_URL, getRateTableUrl } from '../../utils/officialData/sourceLinks';
import { ProvisionLink, SourceLink } from './SourceLinks';

const { rateBands, inflationSharePercent } = legalParameters;

function RoundingNote() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary">
      {t('wizard.explain.roundingNote')}
    </AppText>
  );
}

export function RateExplanation({ figures }: { figures: ClaimFigures }) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormat();
  const { baseRateBasisPoints: baseRate, currentRateBasisPoints: currentRate } = figures;
  const [low, middle, high] = rateBands.value;
  const sumPercent = sumRateStepPercent(currentRate, baseRate);
  const date = formatDate(figures.currentRateValidSince, 'medium');
  return (
    <>
      <AppText color="textSecondary">
        {t('wizard.explain.rate.text', {
          low: low.percentPerStep,
          middle: middle.percentPerStep,
          high: high.percentPerStep,
        })}
      </AppText>
      <RowCard>
        <ValueRow label={t('wizard.explain.rate.baseRate')} value={formatRate(baseRate)} />
        <ValueRow
          label={t('wizard.explain.rate.currentRate', { date })}
          value={formatRate(currentRate)}
        />
        <ValueRow
          label={t('wizard.explain.rate.steps', { count: countRateSteps(currentRate, baseRate) })}
          value={formatPercent(sumPercent)}
        />
        <ValueRow
          isEmphasized
          label={t('wizard.explain.rate.reduction', { sum: sumPercent, total: 100 + sumPercent })}
          value={formatSignedPercent(-figures.rateReductionPercent)}
        />
      </RowCard>
      <RoundingNote />
      <View>
        <ProvisionLink provision={rateBands.source} />
        <SourceLink label={t('wizard.explain.rate.source')} url={getRateTableUrl(language)} />
      </View>
    </>
  );
}

export function InflationExplanation({ figures }: { figures: ClaimFigures }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const share = inflationSharePercent.value;
  const indexBaseMonth = formatMonth(figures.cpiIndexBaseMonth);
  return (
    <>
      <AppText color="textSecondary">
        {t('wizard.explain.inflation.text', { share, indexBaseMonth })}
      </AppText>
      <RowCard>
        <ValueRow
          label={t('wizard.explain.inflation.index', { month: formatMonth(figures.cpiBaseMonth) })}
          value={formatCpiValue(figures.cpiBase)}
        />
        <ValueRow
          label={t('wizard.explain.inflation.index', {
            month: formatMonth(figures.cpiCurrentMonth),
          })}
          value={formatCpiValue(figures.cpiCurrent)}
        />
        <ValueRow
          label={t('wizard.explain.inflation.change')}
          value={formatSignedPercent((100 * figures.inflationOffsetPercent) / share)}
        />
        <ValueRow
          isEmphasized
          label={t('wizard.explain.inflation.share', { share })}
          value={formatSignedPercent(figures.inflationOffsetPercent)}
        />
      </RowCard>
      <RoundingNote />
      <View>
        <ProvisionLink provision={inflationSharePercent.source} />
        <SourceLink label={t('wizard.explain.inflation.source')} url={CPI_TABLE_URL} />
      </View>
    </>
  );
}

export function NetExplanation({ figures }: { figures: ClaimFigures }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('wizard.explain.net.text')}</AppText>
      {figures.monthlySavingCents > 0 && (
        <RowCard>
          <ValueRow
            label={t('wizard.explain.net.oldRent')}
            value={formatChf(figures.netRentCents)}
          />
          <ValueRow
            label={formatSignedPercent(-figures.netReductionPercent)}
            value={formatChf(-figures.monthlySavingCents)}
            valueColor="success"
          />
          <ValueRow
            isEmphasized
            label={t('wizard.result.newRent')}
            value={formatChf(figures.newRentCents)}
          />
        </RowCard>
      )}
      <ProvisionLink provision={provisions.reductionClaim} />
    </>
  );
}

const defences = ['reservation', 'improvements', 'yield', 'localRents'] as const;

export function DefencesExplanation() {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('wizard.defences.introduction')}</AppText>
      <RowCard>
        {defences.map((defence) => (
          <View key={defence} style={styles.defence}>
            <AppText weight="semibold">{t(`wizard.defences.${defence}.title`)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`wizard.defences.${defence}.text`)}
            </AppText>
            <ProvisionLink provision={provisions[defence]} />
          </View>
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ defence: { paddingTop: 12 } });
