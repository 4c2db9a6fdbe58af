import { useCallback, useEffect, useRef, useState } from 'react';

/** @import { JobOptions } from '../../redux/common/jobs' */

/** One long job at a time, with its progress. Leaving the screen cancels it. */
export function useJob() {
  const [percent, setPercent] = useState(0);
  const running = useRef(/** @type {AbortController | null} */ (null));
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const begin = useCallback(
    /** @returns {Required<JobOptions>} */ () => {
      cancel();
      const { signal } = (running.current = new AbortController());
      let shown = 0;
      setPercent(0);
      return {
        signal,
        onProgress(done, total) {
          const next = total ? Math.floor((100 * done) / total) : 0;
          if (next > shown && !signal.aborted) setPercent((shown = next));
        },
      };
    },
    [cancel],
  );
  return { percent, begin, cancel };
}
