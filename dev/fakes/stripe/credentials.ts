export const fakeStripeCredentials = {
  secretKey: 'sk_test_fake',
  webhookSecret: 'whsec_fake',
};
