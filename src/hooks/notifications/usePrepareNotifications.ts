import { useFormat } from '../../locales/useFormat';
import { syncInstallation } from '../../services/push/syncInstallation';
import { useServices } from '../app/useServices';
import { useNotificationPermission } from './useNotificationPermission';
import { useScheduleReminders } from './useScheduleReminders';

/** A slower token upload finishes behind the payment page. */
const UPLOAD_TIMEOUT_MS = 3000;

async function waitAtMost(promise: Promise<unknown>, timeoutMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns a function to await before the payment page opens, after which the app may never run
 * again. It asks for permission, schedules the reminders and uploads the token. It never rejects.
 */
export function usePrepareNotifications(): () => Promise<void> {
  const services = useServices();
  const { language } = useFormat();
  const { requestPermission } = useNotificationPermission();
  const scheduleReminders = useScheduleReminders();
  return async () => {
    await Promise.allSettled([requestPermission()]);
    await Promise.allSettled([
      scheduleReminders({ isForced: false }),
      waitAtMost(syncInstallation(services, { language }), UPLOAD_TIMEOUT_MS),
    ]);
  };
}
