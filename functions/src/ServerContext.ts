import type { Firestore } from 'firebase-admin/firestore';
import type { OfficialData } from '../../src/utils/officialData/officialDataSchema';

/** Structured log fields. They never hold a name, an address, a token or letter text. */
export type LogFields = Record<string, string | number | boolean | null>;

export interface Logger {
  logInfo(message: string, fields?: LogFields): void;
  logWarning(message: string, fields?: LogFields): void;
  /** Logs at error severity with the field `alert`, on which the operator's alert policy matches. */
  logAlert(alert: string, message: string, fields?: LogFields): void;
}

/** What every server function receives from its entry point. */
export interface ServerContext {
  firestore: Firestore;
  clock: { getNow(): Date };
  logger: Logger;
  /** The last good official figures until the first refresh has stored any. */
  bundledOfficialData: OfficialData;
}
