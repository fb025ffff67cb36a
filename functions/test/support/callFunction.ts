import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

export const INSTALL_TOKEN = 'test-install-token-00000000000000001';
export const OTHER_INSTALL_TOKEN = 'test-install-token-00000000000000002';

/** Runs a callable function in-process. A refusal rejects with `{ details: { code } }`. */
export function callFunction<Response>(
  callable: CallableFunction<unknown, Promise<Response>>,
  request: object,
  installToken = INSTALL_TOKEN,
): Promise<Response> {
  return callable.run({ data: { ...request, installToken } } as CallableRequest);
}
