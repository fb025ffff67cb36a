import { millisecondsInHour } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Clock } from './Clock';

export const phoneClock: Clock = {
  getNow: () => new Date(),

  addChangeListener(listener) {
    // Midnight in Zurich is on a full UTC hour, in winter and in summer.
    function scheduleNextHour(): ReturnType<typeof setTimeout> {
      return setTimeout(
        () => {
          timer = scheduleNextHour();
          listener();
        },
        millisecondsInHour - (Date.now() % millisecondsInHour),
      );
    }
    let timer = scheduleNextHour();

    // Timers are suspended in the background, so the remaining delay is stale on return.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      clearTimeout(timer);
      timer = scheduleNextHour();
      listener();
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
