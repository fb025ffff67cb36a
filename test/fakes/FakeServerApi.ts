import * as v from 'valibot';
import type { Clock } from '../../src/services/device/Clock';
import type { ServerApi } from '../../src/services/server/ServerApi';
import { ApiError, type ApiErrorCode } from '../../src/utils/api/ApiError';
import {
  endpoints,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '../../src/utils/api/endpoints';
import type { FailureReason, Order } from '../../src/utils/api/orderSchema';
import { getZurichDate } from '../../src/utils/dates/zurichTime';
import { getLatestRate } from '../../src/utils/officialData/rateHistory';
import { calculateOrderPrice } from '../../src/utils/prices';
import { createOrder } from '../fixtures/caseFixtures';
import { officialDataFixture } from '../../dev/shared/officialDataFixture';

type Handlers = {
  [Name in EndpointName]: (request: EndpointRequest<Name>) => EndpointResponse<Name>;
};

/** The server's contract in memory, for screen tests. The real functions have their own tests. */
export class FakeServerApi implements ServerApi {
  officialData = officialDataFixture;
  readonly orders: Order[] = [];
  readonly calls: { name: EndpointName; request: unknown; installToken: string }[] = [];
  installation: EndpointRequest<'updateInstallation'> | null = null;
  isReachable = true;
  /** Calls to these functions are refused before they have any effect. */
  refusals: Partial<Record<EndpointName, ApiErrorCode>> = {};
  /** Calls to these functions take effect, and then time out. */
  lostResponses = new Set<EndpointName>();
  /** Makes the partner's validation of each new draft fail. */
  draftRejection: FailureReason | null = null;
  private readonly letterIds = new Map<string, string>();
  private readonly uploadedPdfs = new Map<string, string>();

  constructor(private readonly clock: Clock) {}

  get chargeCount() {
    return this.orders.filter((order) => order.paymentStatus === 'paid').length;
  }

  get payableOrders() {
    return this.orders.filter((order) => order.checkoutUrl !== null);
  }

  async callFunction<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
    installToken: string,
  ) {
    if (!this.isReachable) throw new ApiError('unavailable', `${name} is unreachable`);
    this.calls.push({ name, request, installToken });
    const refusal = this.refusals[name];
    if (refusal) throw new ApiError(refusal, `${name} was refused`);
    v.parse(endpoints[name].request, request);
    const response = { ...this.handlers[name](request) };
    if (this.lostResponses.has(name)) throw new ApiError('timeout', `${name} timed out`);
    return response;
  }

  /** Changes an order as a provider's webhook would. The default is the newest order. */
  updateOrder(changes: Partial<Order>, order = this.orders.at(-1)): Order {
    if (!order) throw new Error('The fake server has no order');
    return Object.assign(order, changes, { revision: order.revision + 1 });
  }

  /** Pays the open payment page, after which the letter is queued. */
  payOrder(order = this.payableOrders[0]): Order {
    if (!order) throw new Error('The fake server has no payable order');
    const paidDate = getZurichDate(this.clock.getNow());
    const changes = { isDeclined: false, checkoutUrl: null, paidDate };
    return this.updateOrder({ ...changes, paymentStatus: 'paid', mailingStatus: 'queued' }, order);
  }

  failUnpaidOrder(failureReason: FailureReason, order = this.orders.at(-1)): Order {
    const changes = { isDeclined: false, checkoutUrl: null, failureReason };
    return this.updateOrder(
      { ...changes, paymentStatus: 'failed', mailingStatus: 'failed' },
      order,
    );
  }

  private getOrder(id: string): Order {
    const order = this.orders.find(({ paymentId, mailingId }) =>
      [paymentId, mailingId].includes(id),
    );
    if (!order) throw new ApiError('notFound', `No order has id=${id}`);
    return order;
  }

  private readonly handlers: Handlers = {
    startPayment: (request) => {
      const { idempotencyKey, letterId } = request;
      const repeatedOrder = this.orders.find((order) => order.idempotencyKey === idempotencyKey);
      if (repeatedOrder) return repeatedOrder;
      const liveOrder = this.orders.find(
        (order) =>
          this.letterIds.get(order.paymentId) === letterId && order.paymentStatus !== 'failed',
      );
      if (liveOrder?.paymentStatus === 'paid') return liveOrder;
      if (liveOrder) this.failUnpaidOrder('superseded', liveOrder);
      const order = createOrder({
        paymentId: `payment-${idempotencyKey}`,
        mailingId: `mailing-${idempotencyKey}`,
        idempotencyKey,
        revision: 1,
        amountCents: calculateOrderPrice(request).totalCents,
        paymentStatus: 'pending',
        mailingStatus: 'draft',
        paidDate: null,
      });
      this.orders.push(order);
      this.letterIds.set(order.paymentId, letterId);
      return order;
    },
    createMailing: ({ paymentId, pdfBase64 }) => {
      if ((this.uploadedPdfs.get(paymentId) ?? pdfBase64) !== pdfBase64) {
        throw new ApiError('conflict', `paymentId=${paymentId} has a different PDF`);
      }
      this.uploadedPdfs.set(paymentId, pdfBase64);
      return this.getOrder(paymentId);
    },
    getPaymentStatus: ({ paymentId }) => {
      const order = this.getOrder(paymentId);
      const isValidating = order.paymentStatus === 'pending' && !order.checkoutUrl;
      if (!isValidating || !this.uploadedPdfs.has(paymentId)) return order;
      if (this.draftRejection) return this.failUnpaidOrder(this.draftRejection, order);
      return this.updateOrder({ checkoutUrl: `https://checkout.invalid/${paymentId}` }, order);
    },
    getMailingStatus: ({ mailingId }) => this.getOrder(mailingId),
    cancelMailing: ({ mailingId }) => {
      const order = this.getOrder(mailingId);
      if (order.paymentStatus !== 'paid') return this.failUnpaidOrder('cancelled', order);
      if (order.sentDate) throw new ApiError('tooLateToCancel', `mailingId=${mailingId} was sent`);
      const endedDate = getZurichDate(this.clock.getNow());
      return this.updateOrder(
        { mailingStatus: 'cancelled', refundStatus: 'pending', endedDate },
        order,
      );
    },
    getCurrentRate: () => {
      const history = this.officialData.rateHistory;
      const { rateBasisPoints, publishedDate } = getLatestRate(history);
      const checkedDate = getZurichDate(this.clock.getNow());
      return { rateBasisPoints, publishedDate, checkedDate, history };
    },
    getCpiSeries: () => ({ series: this.officialData.cpiSeries }),
    updateInstallation: (installation) => {
      this.installation = installation;
      return {};
    },
    deleteInstallation: () => {
      this.installation = null;
      return {};
    },
  };
}
