import { error, info, warn } from 'firebase-functions/logger';
import type { Logger } from '../ServerContext';

/** Writes structured entries to Cloud Logging. */
export const cloudLogger: Logger = {
  logInfo: (message, fields = {}) => info(message, fields),
  logWarning: (message, fields = {}) => warn(message, fields),
  logAlert: (alert, message, fields = {}) => error(message, { ...fields, alert }),
};
