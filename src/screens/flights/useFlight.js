import { useMemo } from 'react';
import { selectBottlesById } from '../../redux/bottles/selectors';
import { planOf, poursToday, withPoured } from '../../redux/flights/flight';
import { selectFlightTastings } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';

/**
 * A saved flight's plan and tastings. Its pours follow the cellar until it is done, and from then
 * on stay as they were poured.
 * @param {import('../../redux/flights/kind').Flight} flight
 */
export function useFlight(flight) {
  const bottlesById = useAppSelector(selectBottlesById);
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const plan = useMemo(() => {
    const stored = planOf(flight);
    const pours =
      flight.status === 'done'
        ? stored.pours.map((pour) => ({ ...pour, deleted: !bottlesById.has(pour.id) }))
        : withPoured(poursToday(stored.pours, bottlesById), tastings, flight.lowered);
    return { ...stored, pours };
  }, [flight, bottlesById, tastings]);
  return { plan, tastings };
}
