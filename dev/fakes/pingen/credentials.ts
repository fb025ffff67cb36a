export const fakePingenCredentials = {
  clientId: 'fake-client-id',
  clientSecret: 'fake-client-secret',
  organisationId: 'fake-organisation',
  webhookSigningKey: 'fake-webhook-signing-key',
};
