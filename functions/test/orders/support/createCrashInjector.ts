import { AsyncLocalStorage } from 'node:async_hooks';

/**
 * Simulates the death of a function instance. A step is one transaction or one provider call.
 * After the crash every further step of that invocation fails, so it cannot release its lock.
 */
export function createCrashInjector() {
  const invocations = new AsyncLocalStorage<{ remainingStepCount: number }>();

  async function runStep(executeStep: () => Promise<unknown>) {
    const invocation = invocations.getStore();
    if (!invocation) return executeStep();
    if (invocation.remainingStepCount <= 0) throw new Error('The instance has crashed');
    // Leaving the store keeps timers and sockets that the step creates out of this invocation.
    const result = await invocations.exit(executeStep);
    invocation.remainingStepCount -= 1;
    if (invocation.remainingStepCount <= 0) throw new Error('The instance has crashed');
    return result;
  }

  return {
    /** Replaces the methods `methodNames` of `target` with versions that count as steps. */
    instrumentMethods(target: object, methodNames: string[]) {
      const methods = target as Record<string, (...parameters: unknown[]) => Promise<unknown>>;
      for (const name of methodNames) {
        const method = methods[name]!.bind(target);
        methods[name] = (...parameters) => runStep(() => method(...parameters));
      }
    },
    /** Crashes `invoke` after its step number `stepCount`. Returns false if it has fewer steps. */
    async runWithCrash(stepCount: number, invoke: () => Promise<unknown>) {
      const invocation = { remainingStepCount: stepCount };
      await invocations.run(invocation, invoke).catch((error: unknown) => {
        if (invocation.remainingStepCount > 0) throw error;
      });
      return invocation.remainingStepCount <= 0;
    },
  };
}
