import { setTimeout as sleep } from 'node:timers/promises';
import pRetry, { AbortError } from 'p-retry';

const RETRY_COUNT = 2;
/** A source that asks for a longer pause is left alone until the next scheduled run. */
const MAX_RETRY_AFTER_MS = 20_000;

export interface DownloadLimits {
  /** Per attempt, including the body. */
  timeoutMs: number;
  /** Before the first retry. It doubles for the second. */
  retryDelayMs: number;
  maxByteCount: number;
}

/** A failure that can pass: a network error, a timeout, status 429 or a server error. */
class TransientError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

function createStatusError(url: string, { status, headers }: Response): Error {
  const message = `GET ${url} returned status ${status}`;
  const retryAfterMs = (Number(headers.get('retry-after')) || 0) * 1000;
  const isTransient = (status === 429 || status >= 500) && retryAfterMs <= MAX_RETRY_AFTER_MS;
  return isTransient ? new TransientError(message, retryAfterMs) : new AbortError(message);
}

/** Counts the bytes as they arrive, because `Content-Length` may be absent or compressed. */
async function readBody(url: string, response: Response, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.byteLength;
    if (byteCount > maxByteCount) {
      throw new AbortError(`GET ${url} exceeded maxByteCount ${maxByteCount}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function attemptDownload(url: string, limits: DownloadLimits): Promise<Buffer> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(limits.timeoutMs) });
    if (response.ok) return await readBody(url, response, limits.maxByteCount);
    await response.body?.cancel();
    throw createStatusError(url, response);
  } catch (error) {
    if (error instanceof AbortError || error instanceof TransientError) throw error;
    throw new TransientError(`GET ${url} failed: ${String(error)}`);
  }
}

/** Returns the body at `url`, in at most three attempts. */
export function downloadFile(url: string, limits: DownloadLimits): Promise<Buffer> {
  return pRetry(() => attemptDownload(url, limits), {
    retries: RETRY_COUNT,
    minTimeout: limits.retryDelayMs,
    async onFailedAttempt({ error, retriesLeft }) {
      if (retriesLeft > 0 && error instanceof TransientError) await sleep(error.retryAfterMs);
    },
  });
}
