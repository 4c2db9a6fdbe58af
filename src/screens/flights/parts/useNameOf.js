import { useMemo } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { distinctNames } from '../../../redux/whisky/distinctNames';

/**
 * Gives a function that names each of a list's bottles, so that no two that differ read alike.
 * @param {import('../../../redux/records/kinds/bottles').Bottle[]} bottles
 */
export function useNameOf(bottles) {
  const { strengthUnit } = useAppSelector(selectSettings);
  return useMemo(() => distinctNames(bottles, strengthUnit), [bottles, strengthUnit]);
}
