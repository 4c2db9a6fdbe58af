import { useMemo } from 'react';
import { distinctNames } from '../../../redux/whisky/distinctNames';
import { useStrengthUnit } from '../../shared/useStrength';

/**
 * Gives a function that names each of a list's bottles, so that no two that differ read alike.
 * @param {import('../../../redux/records/kinds/bottles').Bottle[]} bottles
 */
export function useNameOf(bottles) {
  const strengthUnit = useStrengthUnit();
  return useMemo(() => distinctNames(bottles, strengthUnit), [bottles, strengthUnit]);
}
