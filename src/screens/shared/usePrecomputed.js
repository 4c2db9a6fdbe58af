import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { inSlices } from '../../redux/common/jobs';
import { useJob } from './useJob';

/** A list of up to this many items is computed at once. */
const AT_ONCE = 200;

/**
 * Fills a memoized function's cache for a long list in slices, so that the screen answers meanwhile.
 * It pauses while another screen is shown.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => unknown} compute
 * @param {number} [delayMs]
 */
export function usePrecomputed(items, compute, delayMs = 0) {
  const { percent, begin, cancel } = useJob();
  const [isReady, setIsReady] = useState(items.length <= AT_ONCE);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isReady || !isFocused) return undefined;
    const timer = setTimeout(async () => {
      const job = begin();
      // A real error is thrown again when the screen asks for the values.
      await inSlices(items, compute, job).catch(() => {});
      if (!job.signal.aborted) setIsReady(true);
    }, delayMs);
    return () => {
      clearTimeout(timer);
      cancel();
    };
  }, [begin, cancel, compute, delayMs, isFocused, isReady, items]);
  return { isReady, percent };
}
