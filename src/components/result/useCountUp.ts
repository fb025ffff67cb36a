import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 450;

/** Returns a progress that eases from 0 to 1 once after mounting, or 1 under reduced motion. */
export function useCountUp(): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return;
    let startMs: number | undefined;
    let frameId = requestAnimationFrame(function advanceFrame(nowMs) {
      startMs ??= nowMs;
      const elapsedShare = Math.min((nowMs - startMs) / DURATION_MS, 1);
      setProgress(1 - (1 - elapsedShare) ** 3);
      if (elapsedShare < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);
  return isMotionReduced ? 1 : progress;
}
