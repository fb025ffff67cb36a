import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { findActiveLetter } from '../../utils/case/caseLetters';
import { canMailConciliation } from '../../utils/conciliation/filingRules';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateReminderFinalDate } from '../../utils/letters/reminderFinalDate';
import { FOLLOW_UP_PRICE_CENTS, REGISTERED_MAIL_PRICE_CENTS } from '../../utils/prices';
import {
  findFollowUpObstacle,
  type FollowUpContext,
  type FollowUpKind,
} from '../../utils/progress/followUps';

/** Returns a function that words one option of the follow-up picker. */
export function useFollowUpTexts(context: FollowUpContext) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { rentCase, deadlines, today } = context;

  function formatPrice(kind: FollowUpKind) {
    if (kind === 'conciliation') {
      const price = formatChf(FOLLOW_UP_PRICE_CENTS + REGISTERED_MAIL_PRICE_CENTS);
      return canMailConciliation(rentCase, today)
        ? t('cases.followUp.conciliationPrice', { price })
        : t('cases.followUp.conciliationPrintOnly');
    }
    const price = formatChf(FOLLOW_UP_PRICE_CENTS);
    const sentDate = findActiveLetter(rentCase, kind)?.order.sentDate;
    if (!sentDate) return price;
    return `${price} · ${t('cases.followUp.alreadySent', { date: formatDate(sentDate, 'short') })}`;
  }

  function describeOption(kind: FollowUpKind) {
    const obstacle = findFollowUpObstacle(kind, context);
    if (obstacle) return t(`cases.followUp.unavailable.${obstacle}`);
    switch (kind) {
      case 'reminder': {
        const finalDate = calculateReminderFinalDate(deadlines, today);
        return finalDate
          ? t('cases.followUp.reminderText', { date: formatDate(finalDate, 'dayMonth') })
          : t('cases.followUp.unavailable.tooLate');
      }
      case 'docRequest': {
        const { answer } = rentCase;
        if (!answer || answer.kind === 'accepted' || answer.reason === 'none') {
          return t('cases.followUp.docRequestText');
        }
        const reason = t(`cases.answer.reasons.${answer.reason}.label`);
        return t('cases.followUp.docRequestReasonText', { reason });
      }
      case 'conciliation': {
        const date = formatDate(deadlines.firstFilingDate, 'dayMonth');
        return today < deadlines.firstFilingDate
          ? t('cases.followUp.conciliationEarly', { date })
          : t('cases.followUp.conciliationText');
      }
    }
  }

  return (kind: FollowUpKind) => ({
    title: t(`cases.followUp.${kind}`),
    price: formatPrice(kind),
    text: describeOption(kind),
  });
}
