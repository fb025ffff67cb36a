import { defineSecret, defineString, projectID, select } from 'firebase-functions/params';
import { baseOptions } from '../handlers/baseOptions';
import { createOrderFunctions } from '../handlers/createOrderFunctions';
import { createPingenPartner } from '../providers/pingen/createPingenPartner';
import { createStripeProvider } from '../providers/stripe/createStripeProvider';
import { createLazyGetter } from './createLazyGetter';
import { productionContext } from './productionContext';

const stripeSecretKey = defineSecret('STRIPE_SECRET_KEY');
const stripeWebhookSecret = defineSecret('STRIPE_WEBHOOK_SECRET');
const pingenClientSecret = defineSecret('PINGEN_CLIENT_SECRET');
const pingenWebhookSigningKey = defineSecret('PINGEN_WEBHOOK_SIGNING_KEY');
const pingenClientId = defineString('PINGEN_CLIENT_ID');
const pingenOrganisationId = defineString('PINGEN_ORGANISATION_ID');
// No default: staging would take real money and print nothing, production would print test orders.
const pingenEnvironment = defineString('PINGEN_ENVIRONMENT', {
  input: select(['production', 'staging']),
});

function createProviders() {
  const { clock } = productionContext;
  const hostSuffix = pingenEnvironment.value() === 'staging' ? '-staging' : '';
  const functionsUrl = `https://${baseOptions.region}-${projectID.value()}.cloudfunctions.net`;
  return {
    paymentProvider: createStripeProvider({
      apiUrl: 'https://api.stripe.com',
      secretKey: stripeSecretKey.value(),
      webhookSecret: stripeWebhookSecret.value(),
      returnUrl: `${functionsUrl}/showReturnPage`,
      clock,
    }),
    postalPartner: createPingenPartner({
      apiUrl: `https://api${hostSuffix}.pingen.com`,
      identityUrl: `https://identity${hostSuffix}.pingen.com`,
      clientId: pingenClientId.value(),
      clientSecret: pingenClientSecret.value(),
      organisationId: pingenOrganisationId.value(),
      webhookSigningKey: pingenWebhookSigningKey.value(),
      clock,
    }),
  };
}

export const {
  startPayment,
  createMailing,
  getPaymentStatus,
  getMailingStatus,
  cancelMailing,
  handlePaymentWebhook,
  handlePostalWebhook,
  showReturnPage,
  fulfilOrder,
  reconcileMailings,
} = createOrderFunctions({
  context: productionContext,
  getProviders: createLazyGetter(createProviders),
  secrets: [stripeSecretKey, stripeWebhookSecret, pingenClientSecret, pingenWebhookSigningKey],
});
