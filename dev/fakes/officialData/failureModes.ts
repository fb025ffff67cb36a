const transportFailureModes = [
  'maintenancePage',
  'status429',
  'status503',
  'timeout',
  'oversizedBody',
] as const;
export type TransportFailureMode = (typeof transportFailureModes)[number];

/** The ways in which the fake BWO site can fail. `latePublication` withholds the due row. */
export const rateFailureModes = [
  ...transportFailureModes,
  'missingHeaderRow',
  'rewrittenValue',
  'pagesDisagree',
  'latePublication',
] as const;
export type RateFailureMode = (typeof rateFailureModes)[number];

/** The ways in which the fake BFS API can fail. */
export const cpiFailureModes = [
  ...transportFailureModes,
  'missingHeaderRow',
  'rewrittenValue',
  'truncatedWorkbook',
  'emptyListing',
] as const;
export type CpiFailureMode = (typeof cpiFailureModes)[number];
