import { selectBottle } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';

/**
 * The bottle of a tasting or an unfinished note, if it still exists, and the name to show either way.
 * @param {import('../../redux/bottles/link').BottleLink} note
 */
export function useBottleOf({ bottleId, bottleNameSnapshot }) {
  const bottle = useAppSelector((state) => selectBottle(state, bottleId));
  return { bottle, name: bottle?.name ?? bottleNameSnapshot };
}
