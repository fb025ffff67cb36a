import * as v from 'valibot';
import { ApiError, serverErrorCodes } from '../../utils/api/ApiError';
import { endpoints, type EndpointName } from '../../utils/api/endpoints';
import type { ServerApi } from './ServerApi';

const CALL_TIMEOUT_MS = 20_000;
/** `createMailing` uploads up to 11 MB over a mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

const refusalSchema = v.object({
  error: v.object({
    message: v.string(),
    details: v.object({ code: v.picklist(serverErrorCodes) }),
  }),
});

async function postJson(url: string, body: unknown, timeoutMs: number): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return await response.json();
  } catch (cause) {
    throw controller.signal.aborted
      ? new ApiError('timeout', `POST ${url} exceeded timeoutMs=${timeoutMs}`, { cause })
      : new ApiError('unavailable', `POST ${url} returned no JSON response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Speaks the protocol of callable Cloud Functions. `baseUrl` has no trailing slash. */
export function createServerApi(baseUrl: string): ServerApi {
  return {
    async callFunction<Name extends EndpointName>(
      name: Name,
      request: object,
      installToken: string,
    ) {
      const timeoutMs = name === 'createMailing' ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS;
      const data = { ...request, installToken };
      const body = await postJson(`${baseUrl}/${name}`, { data }, timeoutMs);
      if (v.is(refusalSchema, body))
        throw new ApiError(body.error.details.code, body.error.message);

      const responseSchema: (typeof endpoints)[Name]['response'] = endpoints[name].response;
      const result = v.is(v.object({ result: v.unknown() }), body) ? body.result : undefined;
      const response = v.safeParse(responseSchema, result);
      if (!response.success) {
        throw new ApiError('unavailable', `${name} returned neither a result nor a known refusal`);
      }
      return response.output;
    },
  };
}
