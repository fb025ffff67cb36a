import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { downloadFile } from '../../src/providers/officialData/downloadFile';

const limits = { timeoutMs: 60_000, retryDelayMs: 1, maxByteCount: 10 };

/** Answers the first request with `sendFirstResponse` and every later one with `content`. */
async function startServer(sendFirstResponse: (response: ServerResponse) => void) {
  const requestTimesMs: number[] = [];
  const server = createServer((_request, response) => {
    requestTimesMs.push(performance.now());
    if (requestTimesMs.length === 1) sendFirstResponse(response);
    else response.end('content');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestTimesMs };
}

test.each([
  ['status 503', (response: ServerResponse) => response.writeHead(503).end()],
  ['a reset connection', (response: ServerResponse) => response.destroy()],
  [
    'a body that breaks off',
    (response: ServerResponse) =>
      response.writeHead(200, { 'content-length': 7 }).write('con', () => response.destroy()),
  ],
])('succeeds on the retry after %s', async (_description, sendFirstResponse) => {
  const { url } = await startServer(sendFirstResponse);
  expect(String(await downloadFile(url, limits))).toBe('content');
});

test('waits for a short Retry-After', async () => {
  const { url, requestTimesMs } = await startServer((response) =>
    response.writeHead(429, { 'retry-after': 1 }).end(),
  );
  await downloadFile(url, limits);
  expect(requestTimesMs[1] - requestTimesMs[0]).toBeGreaterThan(900);
});

test.each([
  ['status 404', 404, {}],
  ['a Retry-After of an hour', 429, { 'retry-after': 3600 }],
])('does not retry after %s', async (_description, status, headers) => {
  const { url } = await startServer((response) => response.writeHead(status, headers).end());
  await expect(downloadFile(url, limits)).rejects.toThrow(`status ${status}`);
});

test('stops reading an endless body at the size limit', async () => {
  const { url } = await startServer((response) => response.write('eleven byte'));
  await expect(downloadFile(url, limits)).rejects.toThrow('exceeded maxByteCount 10');
});
