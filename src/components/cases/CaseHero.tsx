import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import type { IsoDate } from '../../utils/dates/isoDate';
import type { CaseSummary } from '../../utils/progress/caseSummary';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { ProgressBar } from './ProgressBar';
import { statusAppearances } from './StatusBadge';
import { useHeroContent } from './useHeroContent';

/** Below this window width, a countdown in the `amount` size would wrap. */
const MIN_WIDTH_FOR_AMOUNT = 375;

export function CaseHero({ summary, today }: { summary: CaseSummary; today: IsoDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { label, headline, isFigure, elapsedFraction, dateText, amountText } = useHeroContent(
    summary,
    today,
  );
  const { tone } = statusAppearances[summary.status];
  const captions = [dateText, amountText].filter(Boolean);
  return (
    <HeroCard>
      <View accessible>
        <AppText variant="secondary" color="heroSecondary">
          {label}
        </AppText>
        <AppText
          variant={isFigure && width >= MIN_WIDTH_FOR_AMOUNT ? 'amount' : 'title'}
          role="heading"
          color={isFigure || tone === 'accent' ? 'heroAmount' : 'heroText'}
          style={styles.headline}
        >
          {headline}
        </AppText>
      </View>
      {elapsedFraction !== undefined && <ProgressBar fraction={elapsedFraction} />}
      {captions.length > 0 && (
        <View style={styles.captions}>
          {captions.map((caption) => (
            <AppText key={caption} variant="secondary" color="heroSecondary">
              {caption}
            </AppText>
          ))}
        </View>
      )}
      <View style={styles.divider} />
      <AppText variant="secondary" color="heroText">
        {t(`cases.statuses.${summary.status}.nextStep`)}
      </AppText>
    </HeroCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  headline: { marginTop: 2 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    marginTop: 8,
  },
  divider: { height: 1, marginTop: 14, marginBottom: 12, backgroundColor: colors.heroDivider },
}));
