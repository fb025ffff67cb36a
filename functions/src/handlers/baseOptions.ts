import type { GlobalOptions } from 'firebase-functions/options';

/** Options of every function. `maxInstances` bounds the cost of a flood of requests. */
export const baseOptions = {
  region: 'europe-west6',
  maxInstances: 10,
} satisfies GlobalOptions;

/** The secret parameters that a function's providers read. */
export type Secrets = NonNullable<GlobalOptions['secrets']>;
