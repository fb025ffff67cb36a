import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import type { ServerContext } from '../../ServerContext';
import { ProviderError } from '../../services/orders/ProviderError';

const DEFAULT_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [500, 1000];
/** A longer `Retry-After` fails the call and suspends the client instead of holding the caller. */
const MAX_RETRY_AFTER_MS = 2000;

export interface HttpRequest {
  /** Names the call in errors. The URL is left out because it can carry a signature. */
  operation: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | URLSearchParams | Buffer<ArrayBuffer>;
  timeoutMs?: number;
  /** `response` is null after a connection error. A timeout is never retried. */
  shouldRetry(response: HttpResponse | null): boolean;
}

export interface HttpResponse {
  operation: string;
  status: number;
  headers: Headers;
  text: string;
}

async function fetchResponse(request: HttpRequest): Promise<HttpResponse> {
  const { operation, method, url, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { method, headers, body, signal });
  const text = await response.text();
  return { operation, status: response.status, headers: response.headers, text };
}

function getRetryAfterMs({ headers }: HttpResponse): number {
  return (Number(headers.get('Retry-After')) || 0) * 1000;
}

/** Returns a function that sends one request with a timeout, retries and `Retry-After`. */
export function createHttpClient(clock: ServerContext['clock']) {
  let suspendedUntilMs = 0;

  return async function sendRequest(request: HttpRequest, retryCount = 0): Promise<HttpResponse> {
    if (clock.getNow().getTime() < suspendedUntilMs) {
      throw new ProviderError(`${request.operation} is suspended by Retry-After`, 429);
    }
    const retryDelayMs = RETRY_DELAYS_MS[retryCount];
    let retryAfterMs = 0;
    try {
      const response = await fetchResponse(request);
      retryAfterMs = getRetryAfterMs(response);
      if (retryAfterMs > MAX_RETRY_AFTER_MS) {
        suspendedUntilMs = clock.getNow().getTime() + retryAfterMs;
        return response;
      }
      if (retryDelayMs === undefined || !request.shouldRetry(response)) return response;
    } catch (cause) {
      const isTimeout = cause instanceof Error && cause.name === 'TimeoutError';
      if (isTimeout || retryDelayMs === undefined || !request.shouldRetry(null)) {
        throw new ProviderError(`${request.operation} received no response`, null, { cause });
      }
    }
    await sleep(Math.max(retryDelayMs, retryAfterMs));
    return sendRequest(request, retryCount + 1);
  };
}

export function isTransientFailure(response: HttpResponse | null): boolean {
  return response === null || response.status === 429 || response.status >= 500;
}

// Error bodies and validation messages can quote an address, so neither reaches the message.
export function assertSuccess({ operation, status }: HttpResponse): void {
  if (status >= 300) throw new ProviderError(`${operation} returned status ${status}`, status);
}

export function parseBody<Output>(
  response: HttpResponse,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), response.text);
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'body';
  throw new ProviderError(`${response.operation} returned an unexpected ${path}`, null);
}

export function parseResponse<Output>(
  response: HttpResponse,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  assertSuccess(response);
  return parseBody(response, schema);
}
