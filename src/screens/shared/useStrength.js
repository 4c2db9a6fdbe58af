import { useCallback } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectStrengthUnit } from '../../redux/records/journal/settings';
import { formatStrength } from '../../redux/whisky/label';

export const useStrengthUnit = () => useAppSelector(selectStrengthUnit);

/** Gives a function that words a strength in the user's unit. An unknown one gives null. */
export function useStrength() {
  const unit = useStrengthUnit();
  return useCallback(
    (/** @type {number | null} */ abv) => (abv === null ? null : formatStrength(abv, unit)),
    [unit],
  );
}
