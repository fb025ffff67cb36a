/** The scheduled functions, which the emulator ignores and the dev server runs instead. */
export const jobNames = [
  'refreshOfficialData',
  'pollRatePublication',
  'reconcileMailings',
  'retryMailingPushes',
] as const;
export type JobName = (typeof jobNames)[number];
