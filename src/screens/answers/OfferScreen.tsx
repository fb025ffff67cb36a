import Clock from 'lucide-react-native/icons/clock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferComparisonCard } from '../../components/answers/OfferComparisonCard';
import { OfferFields } from '../../components/answers/OfferFields';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useOfferForm } from '../../hooks/cases/useOfferForm';
import { useFormat } from '../../locales/useFormat';
import type { ScreenProps } from '../../navigation/Stack';
import { withSentRequest, type SentRequestScreenProps } from '../../navigation/withSentRequest';
import { compareOffer } from '../../utils/answers/compareOffer';
import { isAnswerAccepted } from '../../utils/case/caseDeadlines';
import { getRequestTerms } from '../../utils/case/caseLetters';
import { formatChf } from '../../utils/format/formatNumbers';
import { getCaseStatus } from '../../utils/progress/caseStatus';
import { findFollowUpObstacle } from '../../utils/progress/followUps';
import { CompleteDetailsNotice } from '../cases/CompleteDetailsNotice';

const fieldNames = ['newRent', 'startDate'] as const;

function OfferView({ navigation, rentCase, deadlines }: SentRequestScreenProps<'Offer'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { offer, getError, ...form } = useOfferForm(rentCase, deadlines.sentDate);
  const claim = getRequestTerms(rentCase)?.claim;
  const isAccepted = isAnswerAccepted(rentCase.answer);
  const isClaimMet = Boolean(claim && offer && compareOffer(claim, offer).isClaimMet);
  const canFile = getCaseStatus(rentCase, today) === 'partial';
  const canFollowUp = !findFollowUpObstacle('conciliation', { rentCase, deadlines, today });

  function saveOffer(isOfferAccepted: boolean, onSaved: () => void = navigation.goBack) {
    setIsConfirming(false);
    void form.submitOffer(async (validOffer) => {
      if (await form.saveOffer(validOffer, isOfferAccepted)) onSaved();
    });
  }

  function keepClaim() {
    const leaveScreen = canFollowUp
      ? () => navigation.replace('FollowUp', { caseId: rentCase.id })
      : navigation.goBack;
    // Contesting an answer needs no figures.
    if (form.values.newRent.trim() === '' && !form.values.startDate) leaveScreen();
    else saveOffer(false, leaveScreen);
  }

  const resetWarning = !isClaimMet && (
    <Notice
      tone="warning"
      title={t('cases.answer.offer.resetTitle')}
      text={t('cases.answer.offer.resetText')}
    />
  );
  const footer = isAccepted ? (
    <>
      <Button label={t('common.save')} onPress={() => saveOffer(true)} />
      <Button
        label={t('cases.answer.offer.undoAcceptance')}
        variant="secondary"
        onPress={() => saveOffer(false)}
      />
    </>
  ) : (
    <>
      <Button
        label={t(canFollowUp ? 'cases.answer.offer.keepClaim' : 'cases.answer.offer.saveOnly')}
        variant={isClaimMet ? 'secondary' : 'primary'}
        onPress={keepClaim}
      />
      <Button
        label={t('cases.answer.offer.accept')}
        variant={isClaimMet ? 'primary' : 'secondary'}
        onPress={() => form.submitOffer(() => setIsConfirming(true))}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('cases.answer.offer.header')} onBack={navigation.goBack} />}
      title={t('cases.answer.offer.title')}
      introduction={t('cases.answer.offer.introduction')}
      scrollViewRef={scrollViewRef}
      footer={footer}
    >
      <ErrorSummary
        errors={fieldNames.flatMap((name) => getError(name) ?? []).map((message) => ({ message }))}
        submitCount={form.submitCount}
        scrollViewRef={scrollViewRef}
      />
      <OfferFields
        values={form.values}
        today={today}
        getError={getError}
        onChange={form.changeValues}
      />
      {claim && offer && <OfferComparisonCard claim={claim} offer={offer} />}
      {!claim && (
        <CompleteDetailsNotice caseId={rentCase.id} text={t('cases.answer.offer.detailsMissing')} />
      )}
      {canFile && !isClaimMet && (
        <Notice
          tone="accent"
          icon={Clock}
          text={t('cases.answer.offer.nextStep', { date: formatDate(deadlines.filingDeadline) })}
        />
      )}
      {offer && resetWarning}
      {offer && (
        <ConfirmSheet
          isVisible={isConfirming}
          title={t('cases.answer.offer.acceptTitle')}
          text={t('cases.answer.offer.acceptText', {
            rent: formatChf(offer.newRentCents),
            date: formatDate(offer.startDate),
          })}
          confirmLabel={t('cases.answer.offer.acceptConfirm')}
          onConfirm={() => saveOffer(true)}
          onClose={() => setIsConfirming(false)}
        >
          {resetWarning}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export const OfferScreen = withSentRequest<ScreenProps<'Offer'>>(OfferView);
