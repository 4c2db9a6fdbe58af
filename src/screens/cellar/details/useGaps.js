import { useEffect, useMemo, useState } from 'react';
import { lacksDetails } from '../../../redux/bottles/kind';
import { selectBottles } from '../../../redux/bottles/selectors';
import { inSlices } from '../../../redux/common/inSlices';
import { gapOf, gapsByDistillery } from '../../../redux/distilleries/missingDetails';
import { useAppSelector } from '../../../redux/hooks';
import { useProgress } from '../../shared/useProgress';

/** More names than this are read in slices, so that the screen answers meanwhile. */
const AT_ONCE = 200;

/**
 * The bottles that lack details, by distillery, or how far the reading of their names has come.
 * @param {string[]} [ids] Those to look at. Without them, the cellar.
 */
export function useGaps(ids) {
  const bottles = useAppSelector(selectBottles);
  const lacking = useMemo(() => {
    const given = ids && new Set(ids);
    return bottles.filter((one) => lacksDetails(one) && (given ? given.has(one.id) : one.owned));
  }, [bottles, ids]);

  const { progress, onProgress } = useProgress();
  const [reading, setReading] = useState(lacking.length > AT_ONCE);
  useEffect(() => {
    if (!reading) return undefined;
    const job = new AbortController();
    inSlices(lacking, gapOf, { onProgress, signal: job.signal })
      // A failure other than leaving shows itself when the names are read again for the list.
      .catch(() => {})
      .then(() => job.signal.aborted || setReading(false));
    return () => job.abort();
  }, [lacking, onProgress, reading]);

  const gaps = useMemo(() => (reading ? [] : gapsByDistillery(lacking)), [lacking, reading]);
  return { gaps, progress: reading ? progress : null };
}
