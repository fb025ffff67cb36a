import { useTranslation } from 'react-i18next';
import { formatStreetLine } from '../../utils/address/formatAddress';
import { buildCalendarFile } from '../../utils/calendar/buildCalendarFile';
import { getCalendarEntries, type CalendarEntry } from '../../utils/calendar/getCalendarEntries';
import type { RentCase } from '../../utils/case/caseSchema';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useShareFile } from '../send/useShareFile';

export function useAddToCalendar(rentCase: RentCase): () => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { shareFile } = useShareFile();
  const today = useToday();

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

  return () => {
    const events = getCalendarEntries(rentCase, today).map(toEvent);
    return shareFile({
      fileName: `${t('notifications.calendar.fileName')}.ics`,
      mimeType: 'text/calendar',
      bytes: new TextEncoder().encode(buildCalendarFile(events, clock.getNow())),
    });
  };
}
