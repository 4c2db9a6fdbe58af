import { useCallback } from 'react';
import { newNoteLinks } from '../../../redux/features/tastings/form';
import { useAppNavigation } from '../useAppNavigation';

/**
 * Opens the tasting form on a bottle or a pour. The form offers its unfinished note, if it has one.
 * @returns {(bottle: {id: string, name: string}, flightId?: string | null) => void}
 */
export function useStartTasting() {
  const navigation = useAppNavigation();
  return useCallback(
    (bottle, flightId) => navigation.navigate('TastingForm', newNoteLinks(bottle, flightId)),
    [navigation],
  );
}
