/** A clock that moves only on request. The default is a Monday morning in Zurich. */
export function createTestClock(now = '2027-01-11T09:00:00+01:00') {
  let nowMs = Date.parse(now);
  return {
    getNow: () => new Date(nowMs),
    setNow(instant: string | Date) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
