import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/form/Chip';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import {
  documentKinds,
  ExampleDocument,
  markedValues,
  type DocumentKind,
} from '../../components/lease/ExampleDocument';
import { NumberMarker } from '../../components/lease/NumberMarker';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ChipRow } from '../../components/wizard/ChipRow';
import type { ScreenProps } from '../../navigation/Stack';
import { useIsTextLarge } from '../../theme/useIsTextLarge';

export function LeaseHelpScreen({ navigation }: ScreenProps<'LeaseHelp'>) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [documentKind, setDocumentKind] = useState<DocumentKind>('notice');
  return (
    <Screen
      header={<Header title={t('wizard.lease.help')} onBack={navigation.goBack} />}
      footer={<Button label={t('wizard.help.done')} onPress={navigation.goBack} />}
    >
      <AppText color="textSecondary">{t('wizard.help.introduction')}</AppText>
      <ChipRow role="radiogroup" aria-label={t('wizard.help.example')}>
        {documentKinds.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`wizard.help.documents.${kind}`)}
            isSelected={kind === documentKind}
            onPress={() => setDocumentKind(kind)}
            style={styles.tab}
          />
        ))}
      </ChipRow>
      <ExampleDocument kind={documentKind} />
      <RowCard>
        {markedValues.map((value, index) => (
          <View key={value} accessible style={[styles.legendRow, !isTextLarge && styles.columns]}>
            <NumberMarker number={index + 1} />
            <View style={!isTextLarge && styles.legendTexts}>
              <AppText weight="semibold" maxFontSizeMultiplier={1.8}>
                {t(`wizard.help.legend.${value}.title`)}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`wizard.help.legend.${value}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </RowCard>
      <Notice
        tone="accent"
        title={t('wizard.help.missingTitle')}
        text={t('wizard.help.missingText')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, paddingHorizontal: 8 },
  legendRow: { gap: 12, paddingVertical: 12 },
  columns: { flexDirection: 'row' },
  legendTexts: { flex: 1 },
});
