import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createTestCertificate } from './createTestCertificate';

const certificate = createTestCertificate();

/** Starts a loopback server for HTTP/1.1 and HTTP/2. The last of `responses` is repeated. */
export async function startTlsServer(responses: { status: number; body?: object }[]) {
  const requests = [];
  const server = createSecureServer(
    { ...certificate, allowHTTP1: true },
    async (request, reply) => {
      const { url, headers, httpVersion } = request;
      requests.push({ url, headers, httpVersion, body: await json(request) });
      const { status, body } = responses[requests.length - 1] ?? responses.at(-1);
      reply.writeHead(status, { 'content-type': 'application/json' });
      reply.end(body ? JSON.stringify(body) : '');
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { server, port: (server.address() as AddressInfo).port, ca: certificate.cert, requests };
}
