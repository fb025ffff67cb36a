import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { ChangedFiguresNotice } from '../../components/send/ChangedFiguresNotice';
import { SignatureList } from '../../components/signature/SignatureList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useRequestSigning } from '../../hooks/send/useRequestSigning';
import { useFormat } from '../../locales/useFormat';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getWizardHeaderProps, openWizardStep } from '../../navigation/wizardNavigation';
import { formatChf } from '../../utils/format/formatNumbers';

function Signatures({ rentCase, navigation }: CaseScreenProps<'Signatures'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { terms, outdatedTerms, changeSignature } = useRequestSigning(rentCase);
  const [submitCount, setSubmitCount] = useState(0);
  const [isDrawing, setIsDrawing] = useState(false);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const caseId = rentCase.id;

  const hasClaim = terms !== null;
  useFocusEffect(
    useCallback(() => {
      if (!hasClaim) navigation.popTo('Result', { caseId });
    }, [caseId, hasClaim, navigation]),
  );
  if (!terms) return null;

  const { parties, claim, signatures } = terms;
  const missingNames = parties.tenantNames.filter((_name, index) => !signatures[index]);
  const errors = missingNames.map((name) => ({ message: t('send.signatures.missing', { name }) }));

  function continueWizard() {
    setSubmitCount(missingNames.length > 0 ? submitCount + 1 : 0);
    if (missingNames.length === 0) openWizardStep(rentCase, 'Preview');
  }

  return (
    <Screen
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Signatures')} />}
      title={t('send.signatures.title')}
      introduction={t('send.signatures.introduction', { count: parties.tenantNames.length })}
      footer={<Button label={t('common.next')} onPress={continueWizard} />}
      isScrollEnabled={!isDrawing}
      scrollViewRef={scrollViewRef}
    >
      <ErrorSummary
        errors={submitCount > 0 ? errors : []}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      {outdatedTerms &&
        (isEqual(outdatedTerms.claim, claim) ? (
          <Notice tone="warning" text={t('send.changed.parties')} />
        ) : (
          <ChangedFiguresNotice signedClaim={outdatedTerms.claim} currentClaim={claim} />
        ))}
      <SignatureList
        names={parties.tenantNames}
        signatures={signatures}
        isMissingShown={submitCount > 0}
        onChange={changeSignature}
        onDrawingChange={setIsDrawing}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('send.signatures.terms', {
          rent: formatChf(claim.newRentCents),
          date: formatDate(claim.effectiveDate),
        })}{' '}
        {t('send.signatures.legalNote')}
      </AppText>
    </Screen>
  );
}

export const SignaturesScreen = withCase(Signatures);
