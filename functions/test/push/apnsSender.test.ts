import { generateKeyPairSync, verify } from 'node:crypto';
import { Provider } from '@parse/node-apn';
import { expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from '../../src/providers/push/createApnsSender';
import { createTestClock } from '../support/createTestClock';
import { startTlsServer } from './support/startTlsServer';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const token = { service: 'apns', value: 'a1b2c3d4' } as const;
const message = {
  title: 'Ihr Brief ist unterwegs',
  body: 'Der Post übergeben.',
  data: { type: 'handedOver', mailingId: 'mailing-0001' },
  collapseId: 'mailing-0001',
} as const;

async function startApns(responses) {
  const { server, port, ca, requests } = await startTlsServer(responses);
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const provider = new Provider({
    token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
    address: '127.0.0.1',
    port,
    ca: [ca],
  });
  onTestFinished(() => provider.shutdown());
  const clock = createTestClock('2027-01-11T08:00:00Z');
  return {
    server,
    requests,
    sender: createApnsSender({ provider, bundleId: 'ch.senkli.app', clock }),
  };
}

test('posts an alert whose data is the top-level object `body`', async () => {
  const { sender, requests } = await startApns([{ status: 200 }]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'sent' });

  expect(requests).toHaveLength(1);
  expect(requests[0]).toMatchObject({
    httpVersion: '2.0',
    url: '/3/device/a1b2c3d4',
    headers: {
      'apns-topic': 'ch.senkli.app',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': 'mailing-0001',
      'apns-expiration': String(Date.parse('2027-01-18T08:00:00Z') / 1000),
    },
  });
  expect(requests[0].body).toEqual({
    aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
    body: { type: 'handedOver', mailingId: 'mailing-0001' },
  });
});

test('authenticates with one ES256 provider token for consecutive pushes', async () => {
  const { sender, requests } = await startApns([{ status: 200 }]);

  await sender.sendPush(token, message);
  await sender.sendPush(token, message);

  const { authorization } = requests[0].headers;
  expect(requests[1].headers.authorization).toBe(authorization);
  const [header, claims, signature] = authorization.replace('bearer ', '').split('.');
  const decodePart = (part) => JSON.parse(Buffer.from(part, 'base64url').toString());
  expect(decodePart(header)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(decodePart(claims)).toMatchObject({ iss: 'TEAM123456' });
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  const signedBytes = Buffer.from(`${header}.${claims}`);
  expect(verify('sha256', signedBytes, key, Buffer.from(signature, 'base64url'))).toBe(true);
});

test('keeps a token with path characters inside its path segment', async () => {
  const { sender, requests } = await startApns([{ status: 200 }]);

  await sender.sendPush({ service: 'apns', value: '../x?y' }, message);

  expect(requests[0].url).toBe('/3/device/..%2Fx%3Fy');
});

test.each(['Unregistered', 'ExpiredToken'])('reports 410 %s with its time', async (reason) => {
  const timestamp = Date.parse('2027-01-05T00:00:00Z');
  const { sender } = await startApns([{ status: 410, body: { reason, timestamp } }]);

  expect(await sender.sendPush(token, message)).toEqual({
    kind: 'tokenExpired',
    expiredAt: new Date(timestamp),
  });
});

test.each([
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
  [413, 'PayloadTooLarge'],
])('reports %i %s as rejected', async (status, reason) => {
  const { sender } = await startApns([{ status, body: { reason } }]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'rejected', reason });
});

test.each([
  [403, 'InvalidProviderToken'],
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the push is retried', async (status, reason) => {
  const { sender } = await startApns([{ status, body: { reason } }]);

  await expect(sender.sendPush(token, message)).rejects.toThrow(`status ${status}`);
});

test('signs a new provider token after ExpiredProviderToken', async () => {
  const expired = { status: 403, body: { reason: 'ExpiredProviderToken' } };
  const { sender, requests } = await startApns([expired, { status: 200 }]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'sent' });
  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});

test('rejects when the connection is refused', async () => {
  const { sender, server } = await startApns([{ status: 200 }]);
  server.close();

  await expect(sender.sendPush(token, message)).rejects.toThrow('APNs failed');
});
