import TrendingDown from 'lucide-react-native/icons/trending-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RefilingOffer } from '../../utils/rateAlert/findRefilingOffers';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RefilingOfferRow } from './RefilingOfferRow';

interface RefilingCardProps {
  rateBasisPoints: number;
  /** Empty for a subscriber who has saved no lease. */
  offers: RefilingOffer[];
  onOpenOffer: (offer: RefilingOffer) => void;
  onDismiss: () => void;
}

export function RefilingCard({
  rateBasisPoints,
  offers,
  onOpenOffer,
  onDismiss,
}: RefilingCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {!isTextLarge && <Icon icon={TrendingDown} color="success" />}
        <AppText role="heading" weight="bold" color="success" style={styles.title}>
          {t('notifications.fileAgain.title')}
        </AppText>
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            color="success"
            label={t('notifications.fileAgain.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </View>
      <AppText variant="secondary" color="success">
        {t('notifications.fileAgain.text', { rate: formatRate(rateBasisPoints) })}
        {offers.length === 0 && ` ${t('notifications.fileAgain.checkHint')}`}
      </AppText>
      {offers.map((offer) => (
        <RefilingOfferRow
          key={offer.rentCase.id}
          offer={offer}
          onPress={() => onOpenOffer(offer)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.successTint,
    borderRadius: radii.card,
    padding: spacing.cardPadding,
    gap: 8,
  },
  header: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  // Aligns the icon with the title and lets its touch target reach into the padding.
  dismissButton: { margin: -12 },
}));
