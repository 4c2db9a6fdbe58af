import { useCallback } from 'react';
import { newNoteLinks } from '../../redux/tastings/form';
import { useAppNavigation } from '../shared/useAppNavigation';

/** Opens the tasting form on a bottle or a pour. The form offers its unfinished note, if it has one. */
export function useStartTasting() {
  const navigation = useAppNavigation();
  return useCallback(
    /** @type {(bottle: {id: string, name: string}, flightId?: string | null) => void} */
    (bottle, flightId) => navigation.navigate('TastingForm', newNoteLinks(bottle, flightId)),
    [navigation],
  );
}
