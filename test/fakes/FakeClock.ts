import type { Clock } from '../../src/services/device/Clock';

export class FakeClock implements Clock {
  private readonly listeners = new Set<() => void>();

  constructor(private now: Date) {}

  getNow = () => this.now;

  addChangeListener = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** `instant` is an ISO timestamp, or a date, which means 09:00 UTC on that day. */
  setNow(instant: string) {
    this.now = new Date(instant.includes('T') ? instant : `${instant}T09:00:00Z`);
    this.listeners.forEach((listener) => listener());
  }
}
