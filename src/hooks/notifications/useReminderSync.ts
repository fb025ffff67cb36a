import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import type { StoredCases } from '../../services/storage/createCaseRepository';
import { useOnResume } from '../app/useOnResume';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useNotificationPermission } from './useNotificationPermission';
import { useScheduleReminders } from './useScheduleReminders';

/** False if only form drafts differ, which change with every keystroke. */
function haveFactsChanged(
  { cases, unreadableCaseIds }: StoredCases,
  previous: StoredCases,
): boolean {
  return (
    unreadableCaseIds.length !== previous.unreadableCaseIds.length ||
    cases.length !== previous.cases.length ||
    cases.some(
      (rentCase, index) =>
        !shallow({ ...rentCase, formDrafts: null }, { ...previous.cases[index], formDrafts: null }),
    )
  );
}

/** Reconciles the reminders on launch, on resume, and whenever one of their inputs changes. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { caseStore, pushChannel } = useServices();
  const { permission } = useNotificationPermission();
  const scheduleReminders = useScheduleReminders();
  const today = useToday();
  const hasScheduledRef = useRef(false);

  function syncReminders() {
    const isForced = !hasScheduledRef.current;
    hasScheduledRef.current = true;
    // After a failure, the next change or resume schedules everything again.
    scheduleReminders({ isForced }).catch(() => (hasScheduledRef.current = false));
  }
  const handleChange = useEffectEvent(syncReminders);

  useEffect(() => {
    void pushChannel.setCategoryNames(t('notifications.categories', { returnObjects: true }));
  }, [pushChannel, t]);
  useEffect(() => {
    if (permission) handleChange();
  }, [permission, scheduleReminders, today]);
  useEffect(
    () =>
      caseStore.state.subscribe((state, previousState) => {
        if (haveFactsChanged(state, previousState)) handleChange();
      }),
    [caseStore],
  );
  useOnResume(syncReminders);
}
