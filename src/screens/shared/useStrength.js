import { useCallback } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/records/journal/settings';
import { formatStrength } from '../../redux/whisky/label';

export const useStrengthUnit = () => useAppSelector((state) => selectSettings(state).strengthUnit);

/** Gives a function that words a strength in the user's unit. An unknown one gives null. */
export function useStrength() {
  const unit = useStrengthUnit();
  return useCallback(
    (/** @type {number | null} */ abv) => (abv === null ? null : formatStrength(abv, unit)),
    [unit],
  );
}
