import type { LogFields } from '../../src/ServerContext';

interface LogEntry {
  severity: 'info' | 'warning' | 'alert';
  message: string;
  fields: LogFields;
}

export function createRecordingLogger() {
  const entries: LogEntry[] = [];
  return {
    entries,
    /** Returns the `alert` value of each `logAlert` call, in order. */
    getAlerts: () =>
      entries.filter(({ severity }) => severity === 'alert').map(({ fields }) => fields.alert),
    logInfo(message: string, fields: LogFields = {}) {
      entries.push({ severity: 'info', message, fields });
    },
    logWarning(message: string, fields: LogFields = {}) {
      entries.push({ severity: 'warning', message, fields });
    },
    logAlert(alert: string, message: string, fields: LogFields = {}) {
      entries.push({ severity: 'alert', message, fields: { ...fields, alert } });
    },
  };
}
