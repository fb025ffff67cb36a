import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { LocalNotification } from '../../services/push/PushChannel';
import { reconcileNotifications } from '../../services/push/reconcileNotifications';
import { formatDate } from '../../utils/format/formatDates';
import type { Language } from '../../utils/language';
import type { Reminder } from '../../utils/reminders/caseReminders';
import { planReminders, type PlannedReminder } from '../../utils/reminders/planReminders';
import { useServices } from '../app/useServices';
import { useOfficialData } from '../officialData/useOfficialData';

function translateReminder({ kind, isProvisional }: Reminder, date: string, t: TFunction) {
  if (isProvisional && kind !== 'sendBy' && kind !== 'hearing') {
    return {
      title: t('notifications.provisionalReminders.title'),
      body: t(`notifications.provisionalReminders.${kind}`, { date }),
    };
  }
  return {
    title: t(`notifications.reminders.${kind}.title`, { date }),
    body: t(`notifications.reminders.${kind}.text`, { date }),
  };
}

function toNotification(
  reminder: PlannedReminder,
  language: Language,
  t: TFunction,
): LocalNotification {
  const { caseId, kind, date, targetDate, isProvisional, fireAt } = reminder;
  return {
    id: [caseId, kind, date, targetDate, isProvisional, language].join(':'),
    fireAt,
    ...translateReminder(reminder, formatDate(targetDate, language, 'dayMonth'), t),
    data: { type: 'reminder', caseId },
  };
}

/** Returns a function that schedules the reminders of the stored cases and cancels all others. */
export function useScheduleReminders(): (options: { isForced: boolean }) => Promise<void> {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { caseStore, clock, pushChannel } = useServices();
  const officialData = useOfficialData();
  return useCallback(
    async ({ isForced }) => {
      const { cases, unreadableCaseIds } = caseStore.state.getState();
      const notifications = planReminders(cases, officialData, clock.getNow()).map((reminder) =>
        toNotification(reminder, language, t),
      );
      // The deadlines of a case that cannot be read keep running.
      const options = { isForced, retainedIdPrefixes: unreadableCaseIds };
      await reconcileNotifications(pushChannel, notifications, options);
    },
    [caseStore, clock, language, officialData, pushChannel, t],
  );
}
