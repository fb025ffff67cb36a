import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { SigningForm } from '../../components/signature/SigningForm';
import { useFilingSignatures } from '../../hooks/conciliation/useFilingSignatures';
import { withFiling, type FilingScreenProps } from './withFiling';

function FilingSignatures({
  navigation,
  rentCase,
  filing,
}: FilingScreenProps<'ConciliationSignatures'>) {
  const { t } = useTranslation();
  const { signatures, changeSignature } = useFilingSignatures(rentCase);
  return (
    <SigningForm
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.signatures.title')}
      introduction={t('conciliation.signatures.introduction')}
      note={t('conciliation.routes.mailText')}
      names={filing.claimantNames}
      signatures={signatures}
      onChange={changeSignature}
      onComplete={() =>
        navigation.navigate('Preview', { caseId: rentCase.id, letterKind: 'conciliation' })
      }
    />
  );
}

export const FilingSignaturesScreen = withFiling(FilingSignatures);
