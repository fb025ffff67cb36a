import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { SignatureList } from '../../components/signature/SignatureList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useFilingSignatures } from '../../hooks/conciliation/useFilingSignatures';
import { withFiling, type FilingScreenProps } from './withFiling';

function FilingSignatures({
  navigation,
  rentCase,
  filing,
}: FilingScreenProps<'ConciliationSignatures'>) {
  const { t } = useTranslation();
  const { signatures, changeSignature } = useFilingSignatures(rentCase);
  const [submitCount, setSubmitCount] = useState(0);
  const [isDrawing, setIsDrawing] = useState(false);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const errors = filing.claimantNames
    .filter((_name, index) => !signatures[index])
    .map((name) => ({ message: t('send.signatures.missing', { name }) }));

  function openPreview() {
    setSubmitCount(errors.length > 0 ? submitCount + 1 : 0);
    if (errors.length === 0)
      navigation.navigate('Preview', { caseId: rentCase.id, letterKind: 'conciliation' });
  }

  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.signatures.title')}
      introduction={t('conciliation.signatures.introduction')}
      footer={<Button label={t('common.next')} onPress={openPreview} />}
      isScrollEnabled={!isDrawing}
      scrollViewRef={scrollViewRef}
    >
      <ErrorSummary
        errors={submitCount > 0 ? errors : []}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      <SignatureList
        names={filing.claimantNames}
        signatures={signatures}
        isMissingShown={submitCount > 0}
        onChange={changeSignature}
        onDrawingChange={setIsDrawing}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('conciliation.routes.mailText')}
      </AppText>
    </Screen>
  );
}

export const FilingSignaturesScreen = withFiling(FilingSignatures);
