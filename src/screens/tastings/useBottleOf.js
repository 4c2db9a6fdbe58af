import { selectBottle } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';

/**
 * The bottle of a tasting, an unfinished note or a pairing, if it is there, and the name to show
 * either way. A link that leads nowhere is to a damaged bottle, which nobody deleted.
 * @param {Omit<import('../../redux/bottles/link').BottleLink, 'pourId'>} note
 */
export function useBottleOf({ bottleId, bottleNameSnapshot }) {
  const bottle = useAppSelector((state) => selectBottle(state, bottleId));
  return {
    bottle,
    name: bottle?.name ?? bottleNameSnapshot,
    deletedMark: bottleId === null && 'deleted bottle',
  };
}
