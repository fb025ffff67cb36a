import { useTranslation } from 'react-i18next';
import { getCaseDeadlines } from '../../utils/case/caseDeadlines';
import { findActiveLetter } from '../../utils/case/caseLetters';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatChf } from '../../utils/format/formatNumbers';
import type { TimelineEvent } from '../../utils/progress/timelineEvent';

/** Returns a function that words one event of the case's timeline. */
export function useTimelineTexts(rentCase: RentCase) {
  const { t } = useTranslation();
  const deadlines = getCaseDeadlines(rentCase);

  function getLetterName({ letter }: TimelineEvent) {
    return letter && letter.kind !== 'request' ? t(`common.letterKinds.${letter.kind}`) : undefined;
  }

  function getResponseCaption({ state }: TimelineEvent) {
    if (deadlines?.isSentDateProvisional) return t('cases.timeline.provisionalUntilHandover');
    const isReturned = findActiveLetter(rentCase, 'request')?.order.mailingStatus === 'returned';
    if (deadlines?.isResponseDeadlineProvisional && !isReturned) {
      return t('cases.timeline.provisionalUntilDelivery');
    }
    if (deadlines?.deliveredDate) return t('cases.timeline.thirtyDaysFromDelivery');
    return state === 'upcoming' ? t('cases.timeline.weRemindYou') : undefined;
  }

  function getCaption(event: TimelineEvent) {
    const { kind, state, letter } = event;
    if (kind === 'paid' && letter) return formatChf(letter.order.amountCents);
    if (letter) {
      const expectation = state === 'upcoming' && t('cases.timeline.expected');
      return [getLetterName(event), expectation].filter(Boolean).join(' · ');
    }
    if (kind === 'responseDeadline') return getResponseCaption(event);
    if (kind === 'filingDeadline' && state === 'upcoming') {
      return t(
        rentCase.answer ? 'cases.timeline.filingAnswered' : 'cases.timeline.filingUnanswered',
      );
    }
    if (kind !== 'selfSent') return undefined;
    return t(deadlines?.isRegistered ? 'cases.selfSent.registered' : 'cases.selfSent.ordinary');
  }

  return (event: TimelineEvent) => {
    const letter = event.kind === 'paid' && getLetterName(event);
    return {
      title: letter
        ? t('cases.timeline.followUpPaid', { letter })
        : t(`cases.timeline.events.${event.kind}`),
      caption: getCaption(event),
    };
  };
}
