import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useAddToCalendar } from '../../hooks/notifications/useAddToCalendar';
import type { RentCase } from '../../utils/case/caseSchema';

/** Render it only if `getCalendarEntries` returns an entry. */
export function AddToCalendarRow({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar(rentCase);
  return (
    <ListRow
      icon={CalendarPlus}
      title={t('notifications.calendar.title')}
      subtitle={t('notifications.calendar.subtitle')}
      onPress={() => void addToCalendar()}
    />
  );
}
