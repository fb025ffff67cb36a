import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Scale from 'lucide-react-native/icons/scale';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { Claim } from '../../utils/case/claimSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface ClaimDetailsProps {
  claim: Claim;
  /** Null where no letter is sold. */
  priceCents: number | null;
  rateCheckedDate: IsoDate;
  onOpenDefences: () => void;
  onOpenSources: () => void;
}

/** The price with its payback time, the defences and the dates of the official data. */
export function ClaimDetails({
  claim,
  priceCents,
  rateCheckedDate,
  onOpenDefences,
  onOpenSources,
}: ClaimDetailsProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  // This card lies below the fold, so it renders after the screen's first frame.
  const isFirstFrameShown = useDeferredValue(true, false);
  if (!isFirstFrameShown) return null;
  return (
    <RowCard>
      {priceCents !== null && (
        <ListRow
          icon={Coins}
          title={t('wizard.result.price', { price: formatChf(priceCents) })}
          subtitle={t('wizard.result.payback', {
            count: Math.ceil(priceCents / claim.monthlySavingCents),
          })}
        />
      )}
      <ListRow
        icon={Scale}
        title={t('wizard.result.defences')}
        subtitle={t('wizard.result.defencesSummary')}
        onPress={onOpenDefences}
      />
      <ListRow
        icon={BookOpen}
        title={t('wizard.result.officialData')}
        subtitle={t('wizard.result.officialDataDetail', {
          date: formatDate(rateCheckedDate, 'medium'),
          month: formatMonth(claim.cpiCurrentMonth),
        })}
        onPress={onOpenSources}
      />
    </RowCard>
  );
}
