import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { LetterStatusCard } from '../../components/send/LetterStatusCard';
import { LinkButton } from '../../components/ui/LinkButton';
import { useToday } from '../../hooks/app/useToday';
import { useCancelOrder } from '../../hooks/send/useCancelOrder';
import type { RootNavigation } from '../../navigation/Stack';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatChf } from '../../utils/format/formatNumbers';
import type { OrderedLetter } from '../../utils/orders/letterVersions';
import { getLetterState, listNotableLetters } from '../../utils/orders/notableLetters';

interface LetterActionsProps {
  caseId: string;
  letter: OrderedLetter;
}

function CancelLetterAction({ caseId, letter }: LetterActionsProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelOrder(caseId);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <LinkButton
        variant="secondary"
        color="error"
        label={t('send.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('send.cancel.title')}
        text={t('send.cancel.text', { amount: formatChf(letter.order.amountCents) })}
        confirmLabel={t('send.cancel.confirm')}
        closeLabel={t('send.cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.mutate(letter.order, { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

function LetterActions({ caseId, letter }: LetterActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { idempotencyKey, kind } = letter;
  const state = getLetterState(letter);

  // The open payment page may be for an outdated version. The preview reuses or replaces it.
  if (state === 'unconfirmed') {
    return (
      <LinkButton
        variant="secondary"
        label={t('send.payment.continue')}
        onPress={() => navigation.navigate('Preview', { caseId, letterKind: kind })}
      />
    );
  }
  const hasFailed = state === 'failed' || state === 'timedOut';
  // A failed filing is printed from its own screen, which asks for signatures in ink.
  const isPrintOffered = state === 'queued' || (hasFailed && kind !== 'conciliation');
  // The next step for a request is the main button of Case Detail.
  const isNextStepOffered = kind !== 'request' && state !== 'queued' && state !== 'cancelling';
  return (
    <>
      {isNextStepOffered && (
        <LinkButton
          variant="secondary"
          label={t('send.chooseNextStep')}
          onPress={() => navigation.navigate('FollowUp', { caseId })}
        />
      )}
      {isPrintOffered && (
        <LinkButton
          variant="secondary"
          label={t('send.pdf.shareOrPrint')}
          onPress={() => navigation.navigate('LetterPdf', { caseId, idempotencyKey })}
        />
      )}
      {state === 'queued' && <CancelLetterAction caseId={caseId} letter={letter} />}
    </>
  );
}

/** One card for each letter that is being paid, printed or refunded, or that came back. */
export function LetterStatusCards({ rentCase }: { rentCase: RentCase }) {
  const today = useToday();
  return listNotableLetters(rentCase, today).map((letter) => (
    <LetterStatusCard
      key={letter.idempotencyKey}
      letter={letter}
      today={today}
      actions={<LetterActions caseId={rentCase.id} letter={letter} />}
    />
  ));
}
