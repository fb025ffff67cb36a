import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Reads the dev clock. It is a file because the functions run in other processes. */
export function readClockOffsetMs(clockPath: string): number {
  return Number(readFileSync(clockPath, 'utf8'));
}

export type DevClock = ReturnType<typeof createDevClock>;

/** The real time plus a settable offset, which starts at zero. */
export function createDevClock(clockPath: string) {
  let offsetMs = 0;

  function setNow(instant: Date) {
    offsetMs = instant.getTime() - Date.now();
    // A rename is atomic, so a reader never sees an empty file.
    writeFileSync(`${clockPath}.tmp`, String(offsetMs));
    renameSync(`${clockPath}.tmp`, clockPath);
  }

  setNow(new Date());
  return { getNow: () => new Date(Date.now() + offsetMs), getOffsetMs: () => offsetMs, setNow };
}
