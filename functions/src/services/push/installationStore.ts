import type { DocumentSnapshot, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { EndpointRequest } from '../../../../src/utils/api/endpoints';
import type { DevicePushToken } from '../../../../src/utils/api/pushSchema';
import { retentionDayCounts } from '../../../../src/utils/api/retention';
import type { Language } from '../../../../src/utils/language';
import type { ServerContext } from '../../ServerContext';

/** Without the rate alert, a token serves only mailings, which end within weeks. */
const RETENTION_WITHOUT_ALERT_MS = retentionDayCounts.installationWithoutAlert * 86_400_000;

/** `installations/{ownerId}` exists only while the install can receive a push. */
export interface Installation {
  ownerId: string;
  language: Language;
  isRateAlertEnabled: boolean;
  pushToken: DevicePushToken;
  updatedAt: Timestamp;
}

export function getInstallations(firestore: Firestore) {
  return firestore.collection('installations');
}

export function readInstallation(snapshot: DocumentSnapshot): Installation | null {
  const fields = snapshot.data() as Omit<Installation, 'ownerId'> | undefined;
  return fields ? { ...fields, ownerId: snapshot.id } : null;
}

export async function deleteInstallation({ firestore }: ServerContext, ownerId: string) {
  await getInstallations(firestore).doc(ownerId).delete();
}

export async function saveInstallation(
  context: ServerContext,
  ownerId: string,
  { language, isRateAlertEnabled, pushToken }: EndpointRequest<'updateInstallation'>,
) {
  if (!pushToken) return deleteInstallation(context, ownerId);
  const updatedAt = context.clock.getNow();
  // A subscriber may not open the app for years, so only an expired token ends a subscription.
  const expiresAt = isRateAlertEnabled
    ? null
    : new Date(updatedAt.getTime() + RETENTION_WITHOUT_ALERT_MS);
  await getInstallations(context.firestore)
    .doc(ownerId)
    .set({ language, isRateAlertEnabled, pushToken, updatedAt, expiresAt });
}

/**
 * Deletes the installation unless it has uploaded another token, or the same token again after
 * `expiredAt`. Returns the installation in that case.
 */
export function deleteExpiredInstallation(
  { firestore }: ServerContext,
  { ownerId, pushToken }: Installation,
  expiredAt: Date | null,
): Promise<Installation | null> {
  const reference = getInstallations(firestore).doc(ownerId);
  return firestore.runTransaction(async (transaction) => {
    const current = readInstallation(await transaction.get(reference));
    if (!current) return null;
    const isRotated = current.pushToken.value !== pushToken.value;
    const isRenewed = expiredAt !== null && current.updatedAt.toDate() > expiredAt;
    if (isRotated || isRenewed) return current;
    transaction.delete(reference);
    return null;
  });
}
