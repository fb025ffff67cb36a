import { once } from 'node:events';
import { createServer } from 'node:net';
import { getPort, type StackAddress, type StackService } from '../shared/stackAddresses';
import { PrerequisiteError } from './PrerequisiteError';

export async function assertPortsFree(address: StackAddress, services: readonly StackService[]) {
  for (const service of services) {
    const port = getPort(address, service);
    const server = createServer().listen(port, address.host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new PrerequisiteError(
        error.code === 'EADDRINUSE'
          ? `Port ${port} (${service}) is in use. Stop its process or set SENKLI_BASE_PORT.`
          : `Cannot listen on ${address.host}:${port} (${error.code}). Check SENKLI_HOST.`,
      );
    });
    await once(server.close(), 'close');
  }
}
