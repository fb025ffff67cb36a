import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useCancelOrder } from '../../hooks/send/useCancelOrder';
import { useDeleteCase } from '../../hooks/send/useDeleteCase';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatChf } from '../../utils/format/formatNumbers';
import {
  getLetterState,
  getMoneyState,
  isCancellable,
  listNotableLetters,
} from '../../utils/orders/notableLetters';
import { formatOrderReference } from '../../utils/orders/orderState';

interface DeleteCaseSheetProps {
  rentCase: RentCase;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteCaseSheet({ rentCase, isVisible, onClose }: DeleteCaseSheetProps) {
  const { t } = useTranslation();
  const deleteCase = useDeleteCase();
  const cancellation = useCancelOrder(rentCase.id);
  const letters = listNotableLetters(rentCase, useToday());
  const cancellableLetter = letters.find(isCancellable);
  const unrefundedOrder = letters.find(({ order }) => order.refundStatus === 'failed')?.order;
  const isConfirmed = useRef(false);

  function confirmDeletion() {
    isConfirmed.current = true;
    onClose();
  }

  // Deleting removes the screen that presents this sheet, so it waits until the sheet is gone.
  function deleteIfConfirmed() {
    if (isConfirmed.current) void deleteCase(rentCase.id);
    isConfirmed.current = false;
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('send.delete.title')}
      text={t('send.delete.text')}
      confirmLabel={t(cancellableLetter ? 'send.delete.confirmAnyway' : 'send.delete.confirm')}
      closeLabel={t('send.delete.keep')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
      onDismissed={deleteIfConfirmed}
    >
      {cancellableLetter && (
        <>
          <Notice
            tone="warning"
            text={t(
              getLetterState(cancellableLetter) === 'queued'
                ? 'send.delete.queuedLetter'
                : 'send.delete.openPayment',
            )}
          />
          <Button
            variant="secondary"
            label={t('send.cancel.action')}
            isLoading={cancellation.isPending}
            onPress={() => cancellation.mutate(cancellableLetter.order)}
          />
        </>
      )}
      {letters.some((letter) => getLetterState(letter) === 'cancelling') && (
        <Notice tone="warning" text={t('send.states.cancelling.text')} />
      )}
      {letters.some(({ order }) => getMoneyState(order) === 'refundPending') && (
        <Notice tone="success" text={t('send.delete.refundContinues')} />
      )}
      {unrefundedOrder && (
        <Notice
          tone="error"
          title={t('send.reference', { reference: formatOrderReference(unrefundedOrder) })}
          text={t('send.money.refundFailed', { amount: formatChf(unrefundedOrder.amountCents) })}
        />
      )}
    </ConfirmSheet>
  );
}
