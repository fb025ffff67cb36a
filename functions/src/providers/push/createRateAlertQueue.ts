import { getFunctions } from 'firebase-admin/functions';
import type { RateAlertQueue, RateAlertTask } from '../../services/push/rateAlertPages';

/** Returns the Cloud Tasks queue of the function `sendRateAlert` in `region`. */
export function createRateAlertQueue(region: string): RateAlertQueue {
  return {
    async enqueueTask(task) {
      try {
        await getFunctions()
          .taskQueue<RateAlertTask>(`locations/${region}/functions/sendRateAlert`)
          .enqueue(task, { id: task.pageId });
      } catch (error) {
        if ((error as { code?: string }).code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
