import { useMemo } from 'react';
import { lacksDetails } from '../../../redux/bottles/kind';
import { selectBottles } from '../../../redux/bottles/selectors';
import { gapOf, gapsByDistillery } from '../../../redux/distilleries/missingDetails';
import { useAppSelector } from '../../../redux/hooks';
import { usePrecomputed } from '../../shared/usePrecomputed';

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

  const { isReady, percent } = usePrecomputed(lacking, gapOf);
  const gaps = useMemo(() => (isReady ? gapsByDistillery(lacking) : []), [isReady, lacking]);
  return { gaps, isReady, percent };
}
