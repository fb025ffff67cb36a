import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

interface FollowUpCardProps {
  icon: LucideIcon;
  title: string;
  price: string;
  /** What the letter does or, if `isDisabled`, why it cannot be sent. */
  text: string;
  isRecommended: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function FollowUpCard({
  icon,
  title,
  price,
  text,
  isRecommended,
  isDisabled,
  onPress,
}: FollowUpCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const recommendation = isRecommended && t('cases.followUp.recommended');
  return (
    <Touchable
      label={[title, recommendation, price, text].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isRecommended && styles.recommended, isDisabled && styles.disabled]}
    >
      {recommendation ? <Badge label={recommendation} tone="accent" /> : null}
      <View style={styles.row}>
        {!isTextLarge && <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'accent'} />}
        <View style={styles.texts}>
          <AppText weight="semibold" color={isDisabled ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {price}
          </AppText>
        </View>
        {!isDisabled && <Icon icon={ChevronRight} size={20} />}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 10,
    padding: spacing.cardPadding - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  recommended: { borderColor: colors.accent },
  disabled: { borderColor: colors.divider, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
}));
