import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

export async function startServer(app: Express, host: string, port: number) {
  const server = app.listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
