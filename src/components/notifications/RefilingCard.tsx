import TrendingDown from 'lucide-react-native/icons/trending-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RefilingOffer } from '../../utils/rateAlert/findRefilingOffers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RefilingOfferRow } from './RefilingOfferRow';

interface RefilingCardProps {
  rateBasisPoints: number;
  /** Without an offer, the card leads to a new check. */
  offers: RefilingOffer[];
  onOpenOffer: (offer: RefilingOffer) => void;
  onStartCheck: () => void;
  onDismiss: () => void;
}

export function RefilingCard({
  rateBasisPoints,
  offers,
  onOpenOffer,
  onStartCheck,
  onDismiss,
}: RefilingCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon icon={TrendingDown} color="success" />
        <View style={styles.texts}>
          <AppText role="heading" weight="bold" color="success">
            {t('notifications.fileAgain.title')}
          </AppText>
          <AppText variant="secondary" color="success">
            {t('notifications.fileAgain.text', { rate: formatRate(rateBasisPoints) })}
          </AppText>
        </View>
        <View style={styles.dismissButton}>
          <IconButton
            icon={X}
            color="success"
            label={t('notifications.fileAgain.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </View>
      {offers.map((offer) => (
        <RefilingOfferRow
          key={offer.rentCase.id}
          offer={offer}
          onPress={() => onOpenOffer(offer)}
        />
      ))}
      {offers.length === 0 && (
        <Button label={t('notifications.fileAgain.check')} onPress={onStartCheck} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.successTint,
    borderRadius: radii.card,
    padding: spacing.cardPadding,
    gap: 12,
  },
  header: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  // Aligns the icon with the title and lets its touch target reach into the padding.
  dismissButton: { margin: -12 },
}));
