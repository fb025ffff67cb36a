import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import pRetry from 'p-retry';
import type { PushSender } from '../providers/push/PushSender';
import type { ServerContext } from '../ServerContext';
import type { RateDrop } from '../services/officialData/findRateDrop';
import { enqueueRateAlertPages } from '../services/push/enqueueRateAlertPages';
import { deleteInstallation, saveInstallation } from '../services/push/installationStore';
import { PENDING_PUSH_COLLECTION, type MailingPush } from '../services/push/mailingPushOutbox';
import type { RateAlertQueue, RateAlertTask } from '../services/push/rateAlertPages';
import { retryPendingPushes } from '../services/push/retryPendingPushes';
import { MailingLockedError, sendPendingPush } from '../services/push/sendPendingPush';
import { sendRateAlertPage } from '../services/push/sendRateAlertPage';
import { baseOptions, type Secrets } from './baseOptions';
import { defineCallable } from './defineCallable';

/** With a backoff from 1 minute to 1 hour, a page is retried for about a day. */
const RATE_ALERT_ATTEMPT_COUNT = 30;
const RATE_ALERT_RETRY_COUNT_FOR_ALERT = 6;

interface PushDependencies {
  context: ServerContext;
  pushSender: PushSender;
  rateAlertQueue: RateAlertQueue;
  secrets: Secrets;
}

export function createPushFunctions(dependencies: PushDependencies) {
  const { context, pushSender, rateAlertQueue, secrets } = dependencies;
  const pushContext = { ...context, pushSender };
  // `timeoutSeconds` must stay below `PUSH_LOCK_DURATION_MS`.
  const senderOptions = { ...baseOptions, secrets, timeoutSeconds: 120 };

  return {
    updateInstallation: defineCallable(
      'updateInstallation',
      baseOptions,
      async (request, ownerId) => {
        await saveInstallation(context, ownerId, request);
        return {};
      },
    ),

    deleteInstallation: defineCallable('deleteInstallation', baseOptions, async (_, ownerId) => {
      await deleteInstallation(context, ownerId);
      return {};
    }),

    sendMailingPush: onDocumentCreated(
      { ...senderOptions, document: `${PENDING_PUSH_COLLECTION}/{pushId}`, retry: true },
      async ({ data: snapshot }) => {
        if (!snapshot) return;
        const push = snapshot.data() as MailingPush;
        // Another send normally holds the lock for under a second. The platform retries the rest.
        await pRetry(() => sendPendingPush(pushContext, snapshot.ref, push), {
          retries: 5,
          minTimeout: 100,
          shouldRetry: ({ error }) => error instanceof MailingLockedError,
        });
      },
    ),

    retryMailingPushes: onSchedule({ ...senderOptions, schedule: 'every 5 minutes' }, () =>
      retryPendingPushes(pushContext),
    ),

    startRateAlert: onDocumentCreated(
      { ...baseOptions, document: 'rateDrops/{validFrom}', retry: true, timeoutSeconds: 540 },
      async ({ id: alertId, data: snapshot }) => {
        if (!snapshot) return;
        const { validFrom, rateBasisPoints, previousRateBasisPoints } = snapshot.data() as RateDrop;
        const rateDrop = { validFrom, rateBasisPoints, previousRateBasisPoints };
        await enqueueRateAlertPages(context, rateAlertQueue, { alertId, rateDrop });
      },
    ),

    sendRateAlert: onTaskDispatched<RateAlertTask>(
      {
        ...senderOptions,
        concurrency: 1,
        rateLimits: { maxConcurrentDispatches: baseOptions.maxInstances },
        retryConfig: {
          maxAttempts: RATE_ALERT_ATTEMPT_COUNT,
          minBackoffSeconds: 60,
          maxBackoffSeconds: 3600,
        },
      },
      async ({ data: task, retryCount }) => {
        if (retryCount === RATE_ALERT_RETRY_COUNT_FOR_ALERT) {
          const fields = { validFrom: task.rateDrop.validFrom, retryCount };
          context.logger.logAlert('rateAlertOverdue', 'A rate alert page keeps failing', fields);
        }
        await sendRateAlertPage(pushContext, task);
      },
    ),
  };
}
