import { startFakeOfficialDataServer } from '../fakes/officialData/startFakeOfficialDataServer';
import { startFakePingen } from '../fakes/pingen/startFakePingen';
import { startFakePushRelay } from '../fakes/push/startFakePushRelay';
import { startFakeStripe } from '../fakes/stripe/startFakeStripe';
import {
  getFunctionsUrl,
  getPort,
  type StackAddress,
  type StackService,
} from '../shared/stackAddresses';

export type Fakes = Awaited<ReturnType<typeof startFakes>>;

/** The fakes listen in this process and end with it. */
export async function startFakes(address: StackAddress, getNow: () => Date) {
  const functionsUrl = getFunctionsUrl(address);
  const getOptions = (service: StackService) => ({
    host: address.host,
    port: getPort(address, service),
    getNow,
  });
  return {
    stripe: await startFakeStripe({
      ...getOptions('stripe'),
      pageHost: address.host,
      webhookUrl: `${functionsUrl}/handlePaymentWebhook`,
    }),
    pingen: await startFakePingen({
      ...getOptions('pingen'),
      webhookUrl: `${functionsUrl}/handlePostalWebhook`,
    }),
    officialData: await startFakeOfficialDataServer(getOptions('officialData')),
    push: await startFakePushRelay(getOptions('push')),
  };
}
