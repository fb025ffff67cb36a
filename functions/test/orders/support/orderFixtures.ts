const emptyAddressParts = { careOf: '', poBox: '' };

export const sampleEnvelope = {
  recipientAddress: {
    ...emptyAddressParts,
    name: 'Muster Immobilien AG',
    street: 'Seestrasse',
    houseNo: '12',
    postcode: '8002',
    city: 'Zürich',
  },
  senderAddress: {
    ...emptyAddressParts,
    name: 'Anna Muster',
    street: 'Lindenweg',
    houseNo: '4a',
    postcode: '3006',
    city: 'Bern',
  },
};

/** 30 % of CHF 89.25 is CHF 26.80, and registered mail adds CHF 7.90: CHF 34.70. */
export const samplePaymentRequest = {
  idempotencyKey: 'version-0001',
  letterId: 'letter-0001',
  letterKind: 'request',
  isRegistered: true,
  monthlySavingCents: 8925,
};
