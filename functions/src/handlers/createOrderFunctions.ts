import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { ApiError } from '../../../src/utils/api/ApiError';
import type { EndpointRequest } from '../../../src/utils/api/endpoints';
import type { ServerContext } from '../ServerContext';
import { cancelMailing } from '../services/orders/cancelMailing';
import { createMailing } from '../services/orders/createMailing';
import type { OrderContext, OrderProviders } from '../services/orders/OrderContext';
import { LOCK_LIFETIME_SECONDS } from '../services/orders/orderLimits';
import { getMailingStatus, getPaymentStatus } from '../services/orders/pollOrder';
import { ProviderError } from '../services/orders/ProviderError';
import { reconcileMailings } from '../services/orders/reconcileMailings';
import { toPaymentId } from '../services/orders/record/orderIds';
import { toOrder, type OrderRecord } from '../services/orders/record/OrderRecord';
import { ORDER_TASKS_COLLECTION } from '../services/orders/record/orderStore';
import { runDueAction } from '../services/orders/runDueAction';
import { startPayment } from '../services/orders/startPayment';
import { recordPaymentEvent, recordPostalEvent } from '../services/orders/webhookEvents';
import { baseOptions, type Secrets } from './baseOptions';
import { defineCallable } from './defineCallable';
import { defineWebhook } from './orders/defineWebhook';
import { sendReturnPage } from './orders/sendReturnPage';

type OrderEndpointName =
  'startPayment' | 'createMailing' | 'getPaymentStatus' | 'getMailingStatus' | 'cancelMailing';

interface OrderDependencies {
  context: ServerContext;
  getProviders: () => OrderProviders;
  secrets: Secrets;
}

export function createOrderFunctions({ context, getProviders, secrets }: OrderDependencies) {
  const options = { ...baseOptions, secrets, timeoutSeconds: LOCK_LIFETIME_SECONDS };
  const getContext = (): OrderContext => ({ ...context, ...getProviders() });

  function defineOrderCallable<Name extends OrderEndpointName>(
    name: Name,
    handleRequest: (request: EndpointRequest<Name>, ownerId: string) => Promise<OrderRecord>,
    extraOptions: CallableOptions = {},
  ) {
    return defineCallable(name, { ...options, ...extraOptions }, async (request, ownerId) => {
      try {
        return toOrder(await handleRequest(request, ownerId));
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        context.logger.logWarning(`${name} failed at a provider`, { cause: error.message });
        throw new ApiError('unavailable', `A provider is unavailable. Repeat ${name}.`);
      }
    });
  }

  return {
    startPayment: defineOrderCallable('startPayment', (request, ownerId) =>
      startPayment(getContext(), request, ownerId),
    ),
    createMailing: defineOrderCallable(
      'createMailing',
      (request, ownerId) => createMailing(getContext(), request, ownerId),
      // A request with an 8 MB PDF is in memory several times over.
      { memory: '1GiB', concurrency: 16 },
    ),
    getPaymentStatus: defineOrderCallable('getPaymentStatus', ({ paymentId }, ownerId) =>
      getPaymentStatus(getContext(), paymentId, ownerId),
    ),
    getMailingStatus: defineOrderCallable('getMailingStatus', ({ mailingId }, ownerId) =>
      getMailingStatus(getContext(), toPaymentId(mailingId), ownerId),
    ),
    cancelMailing: defineOrderCallable('cancelMailing', ({ mailingId }, ownerId) =>
      cancelMailing(getContext(), toPaymentId(mailingId), ownerId),
    ),

    handlePaymentWebhook: defineWebhook(options, {
      signatureHeader: 'Stripe-Signature',
      parseEvent: (body, signature) => getProviders().paymentProvider.parseWebhook(body, signature),
      recordEvent: (event) => recordPaymentEvent(getContext(), event),
    }),
    handlePostalWebhook: defineWebhook(options, {
      signatureHeader: 'Signature',
      parseEvent: (body, signature) => getProviders().postalPartner.parseWebhook(body, signature),
      recordEvent: (event) => recordPostalEvent(getContext(), event),
    }),
    showReturnPage: onRequest(baseOptions, sendReturnPage),

    fulfilOrder: onDocumentCreated(
      { ...options, document: `${ORDER_TASKS_COLLECTION}/{taskId}`, retry: true },
      async ({ data: task }) => {
        if (!task) return;
        await runDueAction(getContext(), task.get('paymentId') as string);
        await task.ref.delete();
      },
    ),
    reconcileMailings: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 290 },
      () => reconcileMailings(getContext()),
    ),
  };
}
