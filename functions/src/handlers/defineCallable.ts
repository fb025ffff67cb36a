import { createHash } from 'node:crypto';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as v from 'valibot';
import { ApiError, type ApiErrorCode } from '../../../src/utils/api/ApiError';
import {
  endpoints,
  installTokenSchema,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '../../../src/utils/api/endpoints';

const functionsErrorCodes: Record<ApiErrorCode, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  conflict: 'already-exists',
  inProgress: 'aborted',
  rateStale: 'failed-precondition',
  dailyLimitExceeded: 'resource-exhausted',
  pdfTooLarge: 'invalid-argument',
  tooLateToCancel: 'failed-precondition',
  unavailable: 'unavailable',
  offline: 'unavailable',
  timeout: 'deadline-exceeded',
};

const envelopeSchema = v.object({ installToken: installTokenSchema });

/** The server stores only this hash, so a database leak reveals no usable token. */
export function getOwnerId(installToken: string): string {
  return createHash('sha256').update(installToken).digest('hex');
}

function parseRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (result.success) return result.output;
  // Valibot's own message quotes the value, which may be a name or a token.
  const [issue] = result.issues;
  const path = v.getDotPath(issue) ?? 'request';
  throw new ApiError('invalidRequest', `${path} failed the ${issue.type} validation`);
}

/** Validates the token and the request, and converts an `ApiError` to the callable protocol. */
export function defineCallable<Name extends EndpointName>(
  name: Name,
  options: CallableOptions,
  handleRequest: (
    request: EndpointRequest<Name>,
    ownerId: string,
  ) => Promise<EndpointResponse<Name>>,
) {
  return onCall<unknown>(options, async ({ data }) => {
    try {
      const { installToken } = parseRequest(envelopeSchema, data);
      const requestSchema: (typeof endpoints)[Name]['request'] = endpoints[name].request;
      return await handleRequest(parseRequest(requestSchema, data), getOwnerId(installToken));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new HttpsError(functionsErrorCodes[error.code], error.message, { code: error.code });
    }
  });
}
