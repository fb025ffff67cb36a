import type { Clock } from '../../src/services/device/Clock';
import { getZurichDate } from '../../src/utils/dates/zurichTime';

const POLL_INTERVAL_MS = 1000;

export interface RemoteClock extends Clock {
  /** Reads the dev server's clock at once. While it is unreachable, the last offset applies. */
  synchronize(): Promise<void>;
}

/** The app's view of the dev clock, which is the real time plus an offset. */
export function createRemoteClock(devServerUrl: string): RemoteClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  const getNow = () => new Date(Date.now() + offsetMs);
  let reportedDate = getZurichDate(getNow());

  async function synchronize() {
    const response = await fetch(`${devServerUrl}/clock`).catch(() => null);
    if (response?.ok) ({ offsetMs } = (await response.json()) as { offsetMs: number });

    const today = getZurichDate(getNow());
    if (today === reportedDate) return;
    reportedDate = today;
    listeners.forEach((listener) => listener());
  }

  setInterval(() => void synchronize(), POLL_INTERVAL_MS);
  return {
    getNow,
    synchronize,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
