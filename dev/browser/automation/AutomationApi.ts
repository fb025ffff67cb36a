import type { AppServices } from '../../../src/services/createAppServices';
import type { NotificationPermission } from '../../../src/services/push/PushChannel';
import type { Settings } from '../../../src/services/storage/createSettingsStore';
import type { RentCase } from '../../../src/utils/case/caseSchema';

/** What the device holds before the app starts. */
export interface InitialState {
  cases?: RentCase[];
  settings?: Partial<Settings>;
  /** Written to the encrypted directory of each case. */
  files?: { caseId: string; fileName: string; base64: string }[];
  /** Renders and stores the PDF of every letter in `cases`. */
  hasLetterPdfs?: boolean;
  /** Unencrypted key-value records, such as cached official data or a corrupt case. */
  records?: Record<string, string>;
  notificationPermission?: NotificationPermission;
  /** Reported by `useWindowDimensions`. */
  fontScale?: number;
}

interface AutomationHandle {
  /** Shares the app's storage, but not its in-memory stores. */
  services: AppServices;
  isReady(): boolean;
  navigate(name: string, params?: object): void;
  getRouteName(): string | undefined;
  synchronizeClock(): Promise<void>;
  setNotificationPermission(permission: NotificationPermission): Promise<void>;
}

// Tests, screenshot scenes and benchmarks reach the browser entry through these two globals.
declare global {
  interface Window {
    initialState?: InitialState;
    automation: AutomationHandle;
  }
}
