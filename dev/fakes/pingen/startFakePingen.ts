import { createHmac } from 'node:crypto';
import express from 'express';
import { createFaultInjector } from '../provider/createFaultInjector';
import { createOperationFactory } from '../provider/createOperationFactory';
import { createWebhookSender } from '../provider/createWebhookSender';
import type { FakeProviderOptions } from '../provider/FakeProviderOptions';
import { startServer } from '../provider/startServer';
import { createAccessOperations, type AccessOperations } from './createAccessOperations';
import { createLetterOperations } from './createLetterOperations';
import {
  createPingenOrganisation,
  defaultBehaviour,
  getPossibleEvents,
  type PingenBehaviour,
} from './createPingenOrganisation';
import { fakePingenCredentials } from './credentials';
import { statusGroups, type FakeLetter } from './FakeLetter';
import { createPingenError } from './pingenSchemas';

const CONTENT_TYPE = 'application/vnd.api+json';
const LETTERS_PATH = `/organisations/${fakePingenCredentials.organisationId}/deliveries/letters`;

type PingenOperation =
  keyof AccessOperations['operations'] | keyof ReturnType<typeof createLetterOperations>;

function summarizeLetter(letter: FakeLetter) {
  const isDraft = statusGroups.draft.includes(letter.status);
  return {
    id: letter.id,
    fileName: letter.fileName,
    status: letter.status,
    /** The text in the address window. Null until the letter is validated. */
    recipient: letter.inspection?.address ?? null,
    pageCount: letter.inspection?.pageCount ?? null,
    issue: letter.inspection?.issue ?? null,
    isRegistered: letter.deliveryProduct === 'registered',
    metaData: letter.metaData,
    trackingNumber: letter.trackingNumber,
    possibleEvents: getPossibleEvents(letter),
    isDraft,
    /** True if the letter has gone out or still can without another instruction. */
    isMailing: !isDraft && !statusGroups.neverMailed.includes(letter.status),
  };
}

/** Starts a local stand-in for Pingen API v2. It serves both the API and the identity host. */
export async function startFakePingen({ host, port, getNow, webhookUrl }: FakeProviderOptions) {
  const [app, storageApp] = [express(), express()];
  const server = await startServer(app, host, port);
  const storageServer = await startServer(storageApp, '127.0.0.1', 0);

  const webhooks = createWebhookSender(webhookUrl, (body) => ({
    Signature: createHmac('sha256', fakePingenCredentials.webhookSigningKey)
      .update(body)
      .digest('hex'),
  }));
  const organisation = createPingenOrganisation(getNow, (body) => webhooks.sendWebhook(body));
  const access = createAccessOperations(getNow, storageServer.url);
  const faults = createFaultInjector<PingenOperation>();
  const { defineOperation, forgetIdempotencyKeys } = createOperationFactory<PingenOperation>({
    getNow,
    takeFault: (operation) => faults.takeFault(operation),
    maxKeyLength: 64,
    contentType: CONTENT_TYPE,
    createError: createPingenError,
    checkRequest: (request, operation) =>
      operation === 'createToken' || operation === 'uploadFile' ? null : access.checkToken(request),
  });
  const operations = {
    ...access.operations,
    ...createLetterOperations(organisation, access, getNow),
  };
  const defineRoute = (name: PingenOperation) => defineOperation(name, operations[name]);

  storageApp.put(
    '/:id',
    express.raw({ type: () => true, limit: '32mb' }),
    defineRoute('uploadFile'),
  );
  app.use(express.json({ type: CONTENT_TYPE }));
  app.post('/auth/access-tokens', express.urlencoded(), defineRoute('createToken'));
  app.get('/file-upload', defineRoute('createUpload'));
  app.post(LETTERS_PATH, defineRoute('createLetter'));
  app.get(LETTERS_PATH, defineRoute('listLetters'));
  app.get(`${LETTERS_PATH}/:id`, defineRoute('getLetter'));
  app.get(`${LETTERS_PATH}/:id/events`, defineRoute('listEvents'));
  app.patch(`${LETTERS_PATH}/:id/send`, defineRoute('sendLetter'));
  app.patch(`${LETTERS_PATH}/:id/cancel`, defineRoute('cancelLetter'));
  app.delete(`${LETTERS_PATH}/:id`, defineRoute('deleteLetter'));

  const listLetters = () => [...organisation.letters.values()].map(summarizeLetter);

  return {
    url: server.url,
    async close() {
      await Promise.all([server.close(), storageServer.close()]);
    },
    ...faults.controls,
    ...webhooks.controls,
    forgetIdempotencyKeys,
    revokeTokens: access.revokeTokens,
    /** Oldest first, deleted letters included. */
    listLetters,
    getLetterPdf: (letterId: string) => organisation.letters.get(letterId)?.pdf,
    getCounts: () => ({
      mailingCount: listLetters().filter(({ isMailing }) => isMailing).length,
      draftCount: listLetters().filter(({ isDraft }) => isDraft).length,
    }),
    emitLetterEvent: organisation.emitLetterEvent,
    /** Sets any status, an undocumented one included, without an event or a webhook. */
    setLetterStatus(letterId: string, status: string) {
      const letter = organisation.letters.get(letterId);
      if (!letter) throw new Error(`No letter has the id ${letterId}`);
      letter.status = status;
    },
    getBehaviour: () => ({ ...organisation.behaviour }),
    setBehaviour(changes: Partial<PingenBehaviour>) {
      Object.assign(organisation.behaviour, changes);
    },
    reset() {
      organisation.letters.clear();
      Object.assign(organisation.behaviour, defaultBehaviour);
      access.deleteUploads();
      forgetIdempotencyKeys();
      faults.reset();
      webhooks.reset();
    },
  };
}
