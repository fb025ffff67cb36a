import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { connect } from 'node:tls';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmSender } from '../../src/providers/push/createFcmSender';
import { startTlsServer } from './support/startTlsServer';

const token = { service: 'fcm', value: 'registration-token' } as const;
const message = {
  title: 'Ihr Brief ist unterwegs',
  body: 'Der Post übergeben.',
  data: { type: 'handedOver', mailingId: 'mailing-0001' },
  collapseId: 'mailing-0001',
} as const;
const success = { status: 200, body: { name: 'projects/demo-push/messages/1' } };

function createFailure(code, status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, body: { error: { code, status, message: errorCode, details } } };
}

/** The SDK's host is a constant, so its agent connects every request to the loopback server. */
async function startFcm(responses) {
  const { port, ca, requests } = await startTlsServer(responses);
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect({ host: '127.0.0.1', port, ca });
  const credential = { getAccessToken: async () => ({ access_token: 'oauth', expires_in: 3600 }) };
  const app = initializeApp({ projectId: 'demo-push', httpAgent, credential }, randomUUID());
  onTestFinished(() => deleteApp(app));
  return { requests, sender: createFcmSender(getMessaging(app)) };
}

test('posts a high-priority data message in the format of expo-notifications', async () => {
  const { sender, requests } = await startFcm([success]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'sent' });

  expect(requests[0]).toMatchObject({
    url: '/v1/projects/demo-push/messages:send',
    headers: { authorization: 'Bearer oauth' },
  });
  expect(requests[0].body).toEqual({
    message: {
      token: 'registration-token',
      data: {
        title: 'Ihr Brief ist unterwegs',
        message: 'Der Post übergeben.',
        body: '{"type":"handedOver","mailingId":"mailing-0001"}',
        channelId: 'letters',
        tag: 'mailing-0001',
      },
      android: { priority: 'high', ttl: '604800s', collapse_key: 'mailing-0001' },
    },
  });
});

test('sends the rate alert on its own Android channel', async () => {
  const { sender, requests } = await startFcm([success]);

  await sender.sendPush(token, { ...message, data: { type: 'rateDrop' } });

  expect(requests[0].body.message.data.channelId).toBe('rateAlert');
});

test('reports UNREGISTERED as an expired token', async () => {
  const { sender } = await startFcm([createFailure(404, 'NOT_FOUND', 'UNREGISTERED')]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'tokenExpired', expiredAt: null });
});

test('reports INVALID_ARGUMENT as rejected', async () => {
  const { sender } = await startFcm([createFailure(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT')]);

  expect(await sender.sendPush(token, message)).toMatchObject({ kind: 'rejected' });
});

test.each([
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  [500, 'INTERNAL', 'INTERNAL'],
])('rejects on %i %s, so that the push is retried', async (code, status, errorCode) => {
  const { sender } = await startFcm([createFailure(code, status, errorCode)]);

  await expect(sender.sendPush(token, message)).rejects.toThrow('FCM failed');
});

test('succeeds after one 503', async () => {
  const { sender } = await startFcm([createFailure(503, 'UNAVAILABLE', 'UNAVAILABLE'), success]);

  expect(await sender.sendPush(token, message)).toEqual({ kind: 'sent' });
});
