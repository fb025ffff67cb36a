import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { formatStreetLine } from '../../utils/address/formatAddress';
import { buildCalendarFile } from '../../utils/calendar/buildCalendarFile';
import { getCalendarEntries, type CalendarEntry } from '../../utils/calendar/getCalendarEntries';
import type { RentCase } from '../../utils/case/caseSchema';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';

const MIME_TYPE = 'text/calendar';

export function useAddToCalendar(rentCase: RentCase): () => Promise<void> {
  const { t } = useTranslation();
  const { clock, fileStore, sharing } = useServices();
  const showToast = useShowToast();
  const entries = getCalendarEntries(rentCase, useToday());

  function toEvent({ kind, date, caveat }: CalendarEntry) {
    const street = rentCase.parties && formatStreetLine(rentCase.parties.rentalAddress);
    const title = t(`notifications.calendar.${kind}.title`);
    const text = t(`notifications.calendar.${kind}.text`);
    return {
      id: `${rentCase.id}-${kind}`,
      date,
      title: street ? `${title} · ${street}` : title,
      description: caveat ? `${text} ${t(`notifications.calendar.${caveat}`)}` : text,
    };
  }

  async function addToCalendar() {
    try {
      const fileName = `${t('notifications.calendar.fileName')}.ics`;
      const bytes = new TextEncoder().encode(
        buildCalendarFile(entries.map(toEvent), clock.getNow()),
      );
      const uri = await fileStore.writeTemporaryFile(fileName, bytes, MIME_TYPE);
      await sharing.shareFile({ uri, fileName, mimeType: MIME_TYPE });
    } catch {
      showToast({ tone: 'error', text: t('common.shareFailed') });
    }
  }

  return addToCalendar;
}
