import { ApiError, type ApiErrorCode } from '../api/ApiError';
import type { FailureReason, Order } from '../api/orderSchema';

/** Why Pay & Send stopped before any charge. */
export type SendProblem =
  | 'offline'
  | 'unreachable'
  | 'rateStale'
  | 'dailyLimit'
  | 'tooLarge'
  | 'addressRejected'
  | 'documentRejected'
  | 'expired'
  | 'deviceFailure';

const problemsByErrorCode: Record<ApiErrorCode, SendProblem> = {
  offline: 'offline',
  timeout: 'unreachable',
  unavailable: 'unreachable',
  inProgress: 'unreachable',
  tooLateToCancel: 'unreachable',
  notFound: 'unreachable',
  rateStale: 'rateStale',
  dailyLimitExceeded: 'dailyLimit',
  pdfTooLarge: 'tooLarge',
  invalidRequest: 'documentRejected',
  conflict: 'documentRejected',
};

const problemsByFailureReason: Record<FailureReason, SendProblem> = {
  expired: 'expired',
  superseded: 'expired',
  cancelled: 'expired',
  timedOut: 'expired',
  addressRejected: 'addressRejected',
  documentRejected: 'documentRejected',
  partnerFailure: 'documentRejected',
  tooManyPages: 'tooLarge',
};

/** Any error that is not the server's comes from rendering or storing on the phone. */
export function getErrorProblem(error: Error): SendProblem {
  return error instanceof ApiError ? problemsByErrorCode[error.code] : 'deviceFailure';
}

export function findOrderProblem({ paymentStatus, failureReason }: Order): SendProblem | null {
  return paymentStatus === 'failed' ? problemsByFailureReason[failureReason ?? 'expired'] : null;
}
