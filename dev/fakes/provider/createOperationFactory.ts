import type { Request, RequestHandler } from 'express';
import type { Fault } from './createFaultInjector';

const KEY_LIFETIME_MS = 24 * 3_600_000;

export interface Reply {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

export type OperationHandler = (request: Request<Record<string, string>>) => Reply | Promise<Reply>;

interface Protocol<Operation> {
  getNow: () => Date;
  takeFault(operation: Operation): Fault;
  maxKeyLength: number;
  contentType: string;
  createError(status: number, code: string): Reply;
  /** Returns the refusal of a request with wrong credentials or headers. */
  checkRequest(request: Request, operation: Operation): Reply | null;
}

/** What both providers do around each API operation: faults, authentication, idempotency keys. */
export function createOperationFactory<Operation extends string>(protocol: Protocol<Operation>) {
  const { createError } = protocol;
  const keys = new Map<string, { fingerprint: string; createdAtMs: number; reply?: Reply }>();

  async function runOnce(request: Request, run: () => Promise<Reply>): Promise<Reply> {
    const key = request.get('Idempotency-Key');
    if (!key) return run();
    if (key.length > protocol.maxKeyLength) return createError(400, 'idempotency_key_too_long');

    const nowMs = protocol.getNow().getTime();
    const fingerprint = JSON.stringify([request.path, request.body]);
    const stored = keys.get(key);
    if (stored && nowMs - stored.createdAtMs < KEY_LIFETIME_MS) {
      if (stored.fingerprint !== fingerprint) return createError(400, 'idempotency_error');
      if (!stored.reply) return createError(409, 'idempotency_key_in_use');
      return { ...stored.reply, headers: { 'Idempotent-Replayed': 'true' } };
    }
    keys.set(key, { fingerprint, createdAtMs: nowMs });
    const reply = structuredClone(await run());
    if (reply.status >= 400 && reply.status < 500) keys.delete(key);
    else keys.set(key, { fingerprint, createdAtMs: nowMs, reply });
    return reply;
  }

  function createFaultReply({ kind, retryAfterSeconds = 1 }: Fault): Reply | null {
    if (kind === 'unavailable') return createError(503, 'unavailable');
    if (kind !== 'rateLimit') return null;
    const headers = { 'Retry-After': String(retryAfterSeconds) };
    return { ...createError(429, 'rate_limit'), headers };
  }

  function defineOperation(
    operation: Operation,
    handleRequest: OperationHandler,
  ): RequestHandler<Record<string, string>> {
    return async (request, response) => {
      const fault = protocol.takeFault(operation);
      await fault.onRequest?.();
      if (fault.kind === 'connectionReset') return void request.socket.destroy();

      const reply =
        createFaultReply(fault) ??
        protocol.checkRequest(request, operation) ??
        (await runOnce(request, async () =>
          fault.kind === 'serverError' ? createError(500, 'api_error') : handleRequest(request),
        ));
      if (fault.kind === 'lostResponse') return void request.socket.destroy();
      response.status(reply.status).set(reply.headers ?? {});
      response.type(protocol.contentType).send(reply.body && JSON.stringify(reply.body));
    };
  }

  return { defineOperation, forgetIdempotencyKeys: () => keys.clear() };
}
