import { createOrderFunctions } from '../../functions/src/handlers/createOrderFunctions';
import { createPingenPartner } from '../../functions/src/providers/pingen/createPingenPartner';
import { createStripeProvider } from '../../functions/src/providers/stripe/createStripeProvider';
import { fakePingenCredentials } from '../fakes/pingen/credentials';
import { fakeStripeCredentials } from '../fakes/stripe/credentials';
import { getFunctionsUrl, getServiceUrl } from '../shared/stackAddresses';
import { address, devContext } from './devContext';

const providers = {
  paymentProvider: createStripeProvider({
    ...fakeStripeCredentials,
    apiUrl: getServiceUrl(address, 'stripe'),
    returnUrl: `${getFunctionsUrl(address)}/showReturnPage`,
    clock: devContext.clock,
  }),
  postalPartner: createPingenPartner({
    ...fakePingenCredentials,
    apiUrl: getServiceUrl(address, 'pingen'),
    identityUrl: getServiceUrl(address, 'pingen'),
    clock: devContext.clock,
  }),
};

export const orderFunctions = createOrderFunctions({
  context: devContext,
  getProviders: () => providers,
  secrets: [],
});
