import * as v from 'valibot';
import type { ServerContext } from '../../ServerContext';
import {
  assertSuccess,
  createHttpClient,
  isTransientFailure,
  parseResponse,
  type HttpRequest,
  type HttpResponse,
} from '../http/createHttpClient';

const TOKEN_RENEWAL_MARGIN_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 45_000;

export interface PingenClientSettings {
  apiUrl: string;
  identityUrl: string;
  clientId: string;
  clientSecret: string;
  clock: ServerContext['clock'];
}

const tokenSchema = v.object({ access_token: v.string(), expires_in: v.number() });
const uploadSchema = v.object({
  data: v.object({ attributes: v.object({ url: v.string(), url_signature: v.string() }) }),
});

// A write with an unknown outcome is not repeated here: the caller reads the letter first.
function isRateLimited(response: HttpResponse | null): boolean {
  return response?.status === 429;
}

/** Authenticates, and speaks JSON:API and the upload protocol of Pingen API v2. */
export function createPingenClient(settings: PingenClientSettings) {
  const { apiUrl, identityUrl, clientId, clientSecret, clock } = settings;
  const sendRequest = createHttpClient(clock);
  let token: { value: string; renewAtMs: number } | null = null;
  let tokenRequest: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const response = await sendRequest({
      operation: 'Pingen POST /auth/access-tokens',
      method: 'POST',
      url: `${identityUrl}/auth/access-tokens`,
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: clientId,
        client_secret: clientSecret,
        scope: 'letter',
      }),
      shouldRetry: isTransientFailure,
    });
    const { access_token: value, expires_in: lifetime } = parseResponse(response, tokenSchema);
    const renewAtMs = clock.getNow().getTime() + lifetime * 1000 - TOKEN_RENEWAL_MARGIN_MS;
    token = { value, renewAtMs };
    return value;
  }

  async function getToken(): Promise<string> {
    if (token && clock.getNow().getTime() < token.renewAtMs) return token.value;
    return (tokenRequest ??= requestToken().finally(() => (tokenRequest = null)));
  }

  async function callPingen(
    method: HttpRequest['method'],
    path: string,
    { data, idempotencyKey }: { data?: object; idempotencyKey?: string } = {},
  ): Promise<HttpResponse> {
    const sendWithToken = async () =>
      sendRequest({
        operation: `Pingen ${method} ${path}`,
        method,
        url: `${apiUrl}${path}`,
        body: data && JSON.stringify({ data }),
        headers: {
          Authorization: `Bearer ${await getToken()}`,
          Accept: 'application/vnd.api+json',
          'Content-Type': 'application/vnd.api+json',
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
        shouldRetry: method === 'GET' ? isTransientFailure : isRateLimited,
      });
    const response = await sendWithToken();
    if (response.status !== 401) return response;
    token = null;
    return sendWithToken();
  }

  async function uploadFile(file: Buffer<ArrayBuffer>) {
    const { attributes } = parseResponse(
      await callPingen('GET', '/file-upload'),
      uploadSchema,
    ).data;
    // The storage host is another origin and must not receive the access token.
    const response = await sendRequest({
      operation: 'Pingen PUT to the upload URL',
      method: 'PUT',
      url: attributes.url,
      body: file,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      shouldRetry: isTransientFailure,
    });
    assertSuccess(response);
    return { file_url: attributes.url, file_url_signature: attributes.url_signature };
  }

  return { callPingen, uploadFile };
}
