import type { PushMessage } from '../../providers/push/PushSender';
import { deleteExpiredInstallation, type Installation } from './installationStore';
import type { PushContext } from './PushContext';

/** Sends `message` and deletes an expired token. Rejects if a later attempt can succeed. */
export async function pushToInstallation(
  context: PushContext,
  installation: Installation,
  message: PushMessage,
): Promise<void> {
  const { pushToken } = installation;
  const result = await context.pushSender.sendPush(pushToken, message);
  if (result.kind === 'rejected') {
    // A wrong APNs environment or topic gives the same answer as a bad token, so the token stays.
    context.logger.logWarning('The push service rejected a push', {
      service: pushToken.service,
      reason: result.reason,
    });
  }
  if (result.kind === 'tokenExpired') {
    const current = await deleteExpiredInstallation(context, installation, result.expiredAt);
    const isRotated = current !== null && current.pushToken.value !== pushToken.value;
    if (isRotated) await pushToInstallation(context, current, message);
  }
}
