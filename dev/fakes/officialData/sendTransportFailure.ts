import type { Response } from 'express';
import type { CpiFailureMode, RateFailureMode, TransportFailureMode } from './failureModes';

const senders: Record<TransportFailureMode, (response: Response) => void> = {
  maintenancePage: (response) => response.send('<html><body><h1>Wartung</h1></body></html>'),
  status429: (response) => response.sendStatus(429),
  status503: (response) => response.sendStatus(503),
  // Starts the body and never ends it, which a timeout on the headers alone would miss.
  timeout: (response) => response.write(' '),
  oversizedBody: (response) => response.end(Buffer.alloc(6_000_000, ' ')),
};

/** Returns false, and sends nothing, unless `mode` is a failure of the transport. */
export function sendTransportFailure(
  response: Response,
  mode: RateFailureMode | CpiFailureMode | null,
): boolean {
  if (mode === null || !(mode in senders)) return false;
  senders[mode as TransportFailureMode](response);
  return true;
}
