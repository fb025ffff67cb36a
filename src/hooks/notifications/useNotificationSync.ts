import { useInstallationSync } from './useInstallationSync';
import { useNotificationEvents } from './useNotificationEvents';
import { useReminderSync } from './useReminderSync';

/** Mount it once, after the navigator is ready, because a tap may have launched the app. */
export function useNotificationSync(): void {
  useNotificationEvents();
  useReminderSync();
  useInstallationSync();
}
