import { expect, test } from 'vitest';
import { callFunction, INSTALL_TOKEN, OTHER_INSTALL_TOKEN } from '../support/callFunction';
import { getOwnerId } from '../../src/handlers/defineCallable';
import { createPushHarness, PUSH_TOKEN } from './support/createPushHarness';

const otherPushToken = { service: 'apns', value: 'push-token-2' };

test('stores the installation under the hash of its install token', async () => {
  const { context, updateInstallation } = createPushHarness();

  await updateInstallation({ language: 'fr' });

  const snapshot = await context.firestore.doc(`installations/${getOwnerId(INSTALL_TOKEN)}`).get();
  expect(snapshot.data()).toMatchObject({ language: 'fr', pushToken: PUSH_TOKEN });
  expect(JSON.stringify(snapshot.data())).not.toContain(INSTALL_TOKEN);
});

test('replaces a rotated push token', async () => {
  const { updateInstallation, readDocuments } = createPushHarness();
  await updateInstallation();

  await updateInstallation({ pushToken: otherPushToken });

  expect(await readDocuments('installations')).toMatchObject([{ pushToken: otherPushToken }]);
});

test('keeps no record of an install without a push token', async () => {
  const { updateInstallation, readDocuments } = createPushHarness();
  await updateInstallation();

  await updateInstallation({ pushToken: null });

  expect(await readDocuments('installations')).toEqual([]);
});

test('expires an installation after 90 days unless its rate alert is on', async () => {
  const { updateInstallation, readDocuments } = createPushHarness();

  await updateInstallation();
  const [{ expiresAt }] = await readDocuments('installations');
  await updateInstallation({ isRateAlertEnabled: true });

  expect(expiresAt.toDate()).toEqual(new Date('2027-04-11T08:00:00Z'));
  expect(await readDocuments('installations')).toMatchObject([{ expiresAt: null }]);
});

test('deleteInstallation deletes the caller’s record and can be repeated', async () => {
  const { functions, updateInstallation, readDocuments } = createPushHarness();
  await updateInstallation();

  await callFunction(functions.deleteInstallation, {});
  await callFunction(functions.deleteInstallation, {});

  expect(await readDocuments('installations')).toEqual([]);
});

test('another install cannot delete an installation, even if it names the ownerId', async () => {
  const { functions, updateInstallation, readDocuments } = createPushHarness();
  await updateInstallation();

  const request = { ownerId: getOwnerId(INSTALL_TOKEN) };
  await callFunction(functions.deleteInstallation, request, OTHER_INSTALL_TOKEN);
  await callFunction(functions.deleteInstallation, {}, getOwnerId(INSTALL_TOKEN));

  expect(await readDocuments('installations')).toHaveLength(1);
});

test('another install cannot redirect the pushes of an installation', async () => {
  const { updateInstallation, stagePush, getSentTokens } = createPushHarness();
  await updateInstallation();

  const request = { ownerId: getOwnerId(INSTALL_TOKEN), pushToken: otherPushToken };
  await updateInstallation(request, OTHER_INSTALL_TOKEN);
  const runTrigger = await stagePush({ type: 'handedOver' });
  await runTrigger();

  expect(getSentTokens()).toEqual([PUSH_TOKEN.value]);
});

test.each([
  ['an unknown language', { language: 'es' }, INSTALL_TOKEN],
  ['an unknown service', { pushToken: { service: 'web', value: 'x' } }, INSTALL_TOKEN],
  ['an oversized token', { pushToken: { service: 'fcm', value: 'x'.repeat(4097) } }, INSTALL_TOKEN],
  ['a short install token', {}, 'short'],
])('refuses %s', async (_, fields, installToken) => {
  const { updateInstallation, readDocuments } = createPushHarness();

  await expect(updateInstallation(fields, installToken)).rejects.toMatchObject({
    details: { code: 'invalidRequest' },
  });
  expect(await readDocuments('installations')).toEqual([]);
});
