import * as v from 'valibot';

export const devicePushTokenSchema = v.object({
  /** `apnsSandbox` is the APNs environment of development builds. */
  service: v.picklist(['fcm', 'apns', 'apnsSandbox']),
  value: v.pipe(v.string(), v.nonEmpty(), v.maxLength(4096)),
});
export type DevicePushToken = v.InferOutput<typeof devicePushTokenSchema>;

export const mailingPushTypes = ['handedOver', 'delivered', 'failed', 'returned'] as const;
export type MailingPushType = (typeof mailingPushTypes)[number];

/** The data that a remote push or a local reminder carries to the app. */
export const notificationDataSchema = v.variant('type', [
  v.object({ type: v.picklist(mailingPushTypes), mailingId: v.string() }),
  v.object({ type: v.literal('rateDrop') }),
  v.object({ type: v.literal('reminder'), caseId: v.string() }),
]);
export type NotificationData = v.InferOutput<typeof notificationDataSchema>;
