import type { NotificationData } from './api/pushSchema';

/** The ids of the Android notification channels, which the user can mute one by one. */
export const notificationCategories = ['letters', 'deadlines', 'rateAlert'] as const;
export type NotificationCategory = (typeof notificationCategories)[number];

export function getNotificationCategory({ type }: NotificationData): NotificationCategory {
  if (type === 'reminder') return 'deadlines';
  return type === 'rateDrop' ? 'rateAlert' : 'letters';
}
