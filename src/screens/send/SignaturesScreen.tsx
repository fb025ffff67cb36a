import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { ChangedFiguresNotice } from '../../components/send/ChangedFiguresNotice';
import { SigningForm } from '../../components/signature/SigningForm';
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
  const caseId = rentCase.id;

  const hasClaim = terms !== null;
  useFocusEffect(
    useCallback(() => {
      if (!hasClaim) navigation.popTo('Result', { caseId });
    }, [caseId, hasClaim, navigation]),
  );
  if (!terms) return null;

  const { parties, claim, signatures } = terms;
  const termsText = t('send.signatures.terms', {
    rent: formatChf(claim.newRentCents),
    date: formatDate(claim.effectiveDate),
  });
  return (
    <SigningForm
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Signatures')} />}
      title={t('send.signatures.title')}
      introduction={t('send.signatures.introduction', { count: parties.tenantNames.length })}
      notice={
        outdatedTerms &&
        (isEqual(outdatedTerms.claim, claim) ? (
          <Notice tone="warning" text={t('send.changed.parties')} />
        ) : (
          <ChangedFiguresNotice signedClaim={outdatedTerms.claim} currentClaim={claim} />
        ))
      }
      note={`${termsText}\n\n${t('send.signatures.legalNote')}`}
      names={parties.tenantNames}
      signatures={signatures}
      onChange={changeSignature}
      onComplete={() => openWizardStep(rentCase, 'Preview')}
    />
  );
}

export const SignaturesScreen = withCase(Signatures);
