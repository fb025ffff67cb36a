import { onTestFinished } from 'vitest';
import { createEmulatorContext } from './createEmulatorContext';

/** Returns a `ServerContext` with an empty database for the running test. `now` is ISO 8601. */
export function createTestContext(now?: string) {
  const context = createEmulatorContext(now);
  onTestFinished(() => context.firestore.terminate());
  return context;
}
