import { useCallback, useRef, useState } from 'react';

/** Drawing the bar after every slice would take longer than the job. */
const REDRAW_MS = 100;

const NOT_BEGUN = { done: 0, total: 1 };

/** How far a job has come, and the `onProgress` to hand to it. */
export function useProgress() {
  const [progress, setProgress] = useState(NOT_BEGUN);
  const drawnAt = useRef(/** @type {number | null} */ (null));
  const onProgress = useCallback((/** @type {number} */ done, /** @type {number} */ total) => {
    drawnAt.current ??= performance.now();
    if (done === 0) return setProgress(NOT_BEGUN);
    if (performance.now() - drawnAt.current < REDRAW_MS) return;
    drawnAt.current = performance.now();
    setProgress({ done, total });
  }, []);
  return { progress, onProgress };
}
