import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import type { Claim } from '../../utils/case/claimSchema';
import { formatChf, formatCpiValue, formatRate } from '../../utils/format/formatNumbers';
import { calculateRequestPriceCents } from '../../utils/prices';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface ChangedFiguresNoticeProps {
  signedClaim: Claim;
  currentClaim: Claim;
}

/** Shows each figure that differs from the signed letter, old beside new. */
export function ChangedFiguresNotice({ signedClaim, currentClaim }: ChangedFiguresNoticeProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  const formatFigures = (claim: Claim) =>
    [
      ['rate', formatRate(claim.currentRateBasisPoints)],
      [
        'cpi',
        `${formatCpiValue(claim.cpiCurrent)} (${formatMonth(claim.cpiCurrentMonth, 'medium')})`,
      ],
      ['saving', formatChf(claim.monthlySavingCents)],
      ['effectiveDate', formatDate(claim.effectiveDate)],
      ['price', formatChf(calculateRequestPriceCents(claim.monthlySavingCents))],
    ] as const;
  const signedFigures = new Map(formatFigures(signedClaim));
  const changes = formatFigures(currentClaim)
    .map(([name, current]) => ({ name, current, previous: signedFigures.get(name) ?? current }))
    .filter(({ current, previous }) => current !== previous);

  return (
    <>
      <Notice tone="warning" title={t('send.changed.title')} text={t('send.changed.text')} />
      {changes.length > 0 && (
        <RowCard>
          {changes.map(({ name, previous, current }) => (
            <View
              key={name}
              accessible
              aria-label={`${t(`send.changed.${name}`)}: ${t('send.changed.beforeAndNow', { previous, current })}`}
              style={{ paddingVertical: 8 }}
            >
              <AppText variant="caption" color="textSecondary">
                {t(`send.changed.${name}`)}
              </AppText>
              <AppText color="textSecondary">
                {previous} → <AppText weight="semibold">{current}</AppText>
              </AppText>
            </View>
          ))}
        </RowCard>
      )}
    </>
  );
}
