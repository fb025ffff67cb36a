import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import type { Filing } from '../../utils/conciliation/filing';
import { countSetPages, listMissingPhotos } from '../../utils/conciliation/filingRules';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function PrintChecklist({ filing }: { filing: Filing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { setCount, claimantNames } = filing;
  const paperCopies = listMissingPhotos(filing).map((group) =>
    t(`conciliation.photos.groups.${group}`),
  );
  const steps = [
    t('conciliation.print.printStep', { pageCount: countSetPages(filing) * setCount, setCount }),
    ...(paperCopies.length > 0
      ? [t('conciliation.print.copiesStep', { items: paperCopies.join(', ') })]
      : []),
    t('conciliation.print.signStep', { names: claimantNames.join(', ') }),
    t('conciliation.print.postStep'),
  ];
  return (
    <Card>
      {steps.map((step, index) => (
        <View accessible key={step} style={styles.step}>
          <View style={[styles.number, isTextLarge && styles.loweredNumber]}>
            <AppText
              variant="secondary"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: 12 },
  number: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  loweredNumber: { marginTop: 10 },
  text: { flex: 1, minWidth: 0 },
}));
