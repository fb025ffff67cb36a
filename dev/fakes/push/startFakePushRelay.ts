import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { RelayedPush } from './relayProtocol';

/** Stands in for APNs and FCM: the functions post pushes to it, and the dev apps poll for them. */
export async function startFakePushRelay({ host, port }: { host: string; port: number }) {
  let pushes: RelayedPush[] = [];
  let isUnavailable = false;

  const app = express();
  app.post('/pushes', express.json(), (request, response) => {
    if (isUnavailable) return void response.sendStatus(503);
    pushes.push({ ...(request.body as Omit<RelayedPush, 'id'>), id: randomUUID() });
    response.sendStatus(204);
  });
  app.get('/pushes', (request, response) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' });
    response.json(pushes.filter(({ token }) => token === request.query.token));
  });
  const server = app.listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Returns every accepted push, oldest first. */
    getPushes: () => pushes,
    setUnavailable(value: boolean) {
      isUnavailable = value;
    },
    reset() {
      pushes = [];
      isUnavailable = false;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
