/** Refusals that the server sends as `details.code` of a callable function's error. */
export const serverErrorCodes = [
  'invalidRequest',
  /** No such record, or it belongs to another install. */
  'notFound',
  /** Different content was already submitted under this id or key. */
  'conflict',
  /** Another call holds the order's lock. The same call can be repeated. */
  'inProgress',
  /** A BWO publication is due and not stored yet, so no request is sold. */
  'rateStale',
  'dailyLimitExceeded',
  'pdfTooLarge',
  'tooLateToCancel',
  /** A provider failed or timed out. The same call can be repeated. */
  'unavailable',
] as const;
export type ServerErrorCode = (typeof serverErrorCodes)[number];

/** `offline` and `timeout` arise only in the app. */
export type ApiErrorCode = ServerErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
