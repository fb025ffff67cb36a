/** How many days the server keeps each record. The privacy screen states the same values. */
export const retentionDayCounts = {
  paidOrder: 400,
  unpaidOrder: 30,
  /** Outlives the paid order to which it points. */
  liveOrderReference: 500,
  /** Without the rate alert, a push token serves only mailings, which end within weeks. */
  installationWithoutAlert: 90,
} as const;
