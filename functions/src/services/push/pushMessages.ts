import { calculateResponseDeadline } from '../../../../src/utils/dates/deadlines';
import { formatDate } from '../../../../src/utils/format/formatDates';
import { formatChf, formatRate } from '../../../../src/utils/format/formatNumbers';
import type { Language } from '../../../../src/utils/language';
import { de } from '../../locales/push/de';
import { en } from '../../locales/push/en';
import { fr } from '../../locales/push/fr';
import { it } from '../../locales/push/it';
import type { PushText } from '../../locales/push/PushTexts';
import type { PushMessage } from '../../providers/push/PushSender';
import type { RateDrop } from '../officialData/findRateDrop';
import type { MailingPush } from './mailingPushOutbox';

const textsByLanguage = { de, fr, it, en };

function getMailingText(push: MailingPush, language: Language): PushText {
  const { type, letterKind, isRegistered, deliveredDate } = push;
  const texts = textsByLanguage[language];
  const letter = texts.letterNames[letterKind];
  switch (type) {
    case 'handedOver':
      return isRegistered ? texts.handedOverRegistered(letter) : texts.handedOver(letter);
    case 'delivered': {
      if (letterKind !== 'request' || !deliveredDate) return texts.delivered(letter);
      // After a registered delivery, the deadline does not depend on `sentDate`.
      const dispatch = { isRegistered, sentDate: deliveredDate, deliveredDate };
      const responseDeadline = formatDate(calculateResponseDeadline(dispatch), language);
      return texts.requestDelivered(letter, responseDeadline);
    }
    case 'failed':
      return texts.failed(letter, formatChf(push.amountCents));
    case 'returned':
      return texts.returned(letter);
  }
}

export function buildMailingMessage(push: MailingPush, language: Language): PushMessage {
  const { type, mailingId } = push;
  return { ...getMailingText(push, language), data: { type, mailingId }, collapseId: mailingId };
}

export function buildRateDropMessage(rateDrop: RateDrop, language: Language): PushMessage {
  const text = textsByLanguage[language].rateDrop(
    formatRate(rateDrop.rateBasisPoints),
    formatRate(rateDrop.previousRateBasisPoints),
  );
  return { ...text, data: { type: 'rateDrop' }, collapseId: `rateDrop-${rateDrop.validFrom}` };
}
