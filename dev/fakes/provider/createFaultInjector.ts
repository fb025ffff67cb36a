export const faultKinds = [
  /** The connection closes before the provider acts. */
  'connectionReset',
  /** The provider acts, and the connection closes before the response. */
  'lostResponse',
  /** 429 with `Retry-After`. */
  'rateLimit',
  /** 503 before the provider acts. */
  'unavailable',
  /** 500, stored under the idempotency key and replayed. */
  'serverError',
] as const;

export interface Fault {
  kind?: (typeof faultKinds)[number];
  retryAfterSeconds?: number;
  /** Runs while the request is in flight, before the provider acts. It sets up races. */
  onRequest?: () => unknown;
}

export function createFaultInjector<Operation extends string>() {
  let queuedFaults: { operation: Operation; fault: Fault }[] = [];
  let selectFault: ((operation: Operation) => Fault | null) | null = null;
  let requestLog: Operation[] = [];

  return {
    takeFault(operation: Operation): Fault {
      requestLog.push(operation);
      const index = queuedFaults.findIndex((entry) => entry.operation === operation);
      const [queued] = index < 0 ? [] : queuedFaults.splice(index, 1);
      return queued?.fault ?? selectFault?.(operation) ?? {};
    },
    reset() {
      queuedFaults = [];
      selectFault = null;
      requestLog = [];
    },
    controls: {
      /** Applies `fault` to the next `requestCount` requests of `operation`. */
      injectFault(operation: Operation, fault: Fault, requestCount = 1) {
        queuedFaults.push(...Array.from({ length: requestCount }, () => ({ operation, fault })));
      },
      /** Consults `selector` on every request. Null removes it. */
      setFaultSelector(selector: typeof selectFault) {
        selectFault = selector;
      },
      setUnavailable(isUnavailable: boolean) {
        selectFault = isUnavailable ? () => ({ kind: 'unavailable' }) : null;
      },
      countRequests: (operation: Operation) =>
        requestLog.filter((entry) => entry === operation).length,
    },
  };
}
