import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { formatStreetLine } from '../../utils/address/formatAddress';
import { formatChf, formatCompactChf } from '../../utils/format/formatNumbers';
import type { RefilingOffer } from '../../utils/rateAlert/findRefilingOffers';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface RefilingOfferRowProps {
  offer: RefilingOffer;
  onPress: () => void;
}

export function RefilingOfferRow({ offer, onPress }: RefilingOfferRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rentCase, netRentCents, monthlySavingCents, hasOpenRequest } = offer;
  const saving = t('notifications.fileAgain.saving', { amount: formatChf(monthlySavingCents) });
  const leaseName = rentCase.parties
    ? formatStreetLine(rentCase.parties.rentalAddress)
    : t('notifications.fileAgain.lease', { amount: formatCompactChf(netRentCents) });
  const subtitle = hasOpenRequest
    ? `${leaseName} · ${t('notifications.fileAgain.includesOpenRequest')}`
    : leaseName;
  return (
    <Touchable label={`${saving}, ${subtitle}`} onPress={() => onPress()} style={styles.row}>
      <View style={styles.texts}>
        <AppText weight="semibold">{saving}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
