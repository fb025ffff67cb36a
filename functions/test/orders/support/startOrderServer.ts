import express from 'express';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { fakePingenCredentials } from '../../../../dev/fakes/pingen/credentials';
import { startFakePingen } from '../../../../dev/fakes/pingen/startFakePingen';
import { startServer } from '../../../../dev/fakes/provider/startServer';
import { fakeStripeCredentials } from '../../../../dev/fakes/stripe/credentials';
import { startFakeStripe } from '../../../../dev/fakes/stripe/startFakeStripe';
import { createOrderFunctions } from '../../../src/handlers/createOrderFunctions';
import { createPingenPartner } from '../../../src/providers/pingen/createPingenPartner';
import { createStripeProvider } from '../../../src/providers/stripe/createStripeProvider';
import { createEmulatorContext } from '../../support/createEmulatorContext';
import { createCrashInjector } from './createCrashInjector';

const HOST = '127.0.0.1';

/** Runs the order functions in-process, with the production adapters talking to both HTTP fakes. */
export async function startOrderServer(now?: string) {
  const context = createEmulatorContext(now);
  const { clock, firestore } = context;
  const app = express();
  const server = await startServer(app, HOST, 0);
  const fakeOptions = { host: HOST, port: 0, getNow: clock.getNow };
  const stripe = await startFakeStripe({ ...fakeOptions, webhookUrl: `${server.url}/payment` });
  const pingen = await startFakePingen({ ...fakeOptions, webhookUrl: `${server.url}/postal` });

  const providers = {
    paymentProvider: createStripeProvider({
      ...fakeStripeCredentials,
      apiUrl: stripe.url,
      returnUrl: `${server.url}/return`,
      clock,
    }),
    postalPartner: createPingenPartner({
      ...fakePingenCredentials,
      apiUrl: pingen.url,
      identityUrl: pingen.url,
      clock,
    }),
  };
  const { instrumentMethods, runWithCrash } = createCrashInjector();
  instrumentMethods(firestore, ['runTransaction']);
  for (const provider of Object.values(providers)) {
    instrumentMethods(
      provider,
      Object.keys(provider).filter((name) => name !== 'parseWebhook'),
    );
  }

  const functions = createOrderFunctions({ context, getProviders: () => providers, secrets: [] });
  // Cloud Functions provides `rawBody` in the same way.
  app.use(express.json({ verify: (request, _, rawBody) => Object.assign(request, { rawBody }) }));
  app.use('/payment', functions.handlePaymentWebhook as never);
  app.use('/postal', functions.handlePostalWebhook as never);
  app.use('/return', functions.showReturnPage as never);

  const runTask = (task: QueryDocumentSnapshot) =>
    functions.fulfilOrder.run({ data: task } as never);
  const listTasks = async () => (await firestore.collection('orderTasks').get()).docs;

  return {
    ...context,
    url: server.url,
    functions,
    providers,
    stripe,
    pingen,
    runWithCrash,
    listTasks,
    runTask,
    /** Does what the Firestore trigger does, for every staged task and the tasks that follow. */
    async runTriggers() {
      for (let tasks = await listTasks(); tasks.length > 0; tasks = await listTasks()) {
        for (const task of tasks) await runTask(task);
      }
      await stripe.waitForWebhooks();
    },
    async runReconciliation() {
      await functions.reconcileMailings.run({ scheduleTime: clock.getNow().toISOString() });
      await stripe.waitForWebhooks();
    },
    async close() {
      await Promise.all([stripe.waitForWebhooks(), pingen.waitForWebhooks()]);
      await Promise.all([server.close(), stripe.close(), pingen.close()]);
      await firestore.terminate();
    },
  };
}

export type OrderServer = Awaited<ReturnType<typeof startOrderServer>>;
