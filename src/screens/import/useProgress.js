import { useCallback, useRef, useState } from 'react';

/** Drawing the bar after every slice would take longer than the job. */
const REDRAW_MS = 100;

/** How far a job has come, and the `onProgress` to hand to it. */
export function useProgress() {
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const drawnAt = useRef(0);
  const onProgress = useCallback((/** @type {number} */ done, /** @type {number} */ total) => {
    if (done > 0 && performance.now() - drawnAt.current < REDRAW_MS) return;
    drawnAt.current = performance.now();
    setProgress({ done, total });
  }, []);
  return { progress, onProgress };
}
