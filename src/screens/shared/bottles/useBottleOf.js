import { useAppSelector } from '../../../redux/hooks';
import { selectBottle, selectIsBottleDeleted } from '../../../redux/records/selectors/bottles';

/**
 * The bottle of a tasting, an unfinished note or a pairing, if it is there, and the name to show
 * either way.
 * @param {import('../../../redux/records/kinds/bottleLink').BottleLink} note
 */
export function useBottleOf({ bottleId, bottleNameSnapshot }) {
  const bottle = useAppSelector((state) => selectBottle(state, bottleId));
  const isDeleted = useAppSelector((state) => selectIsBottleDeleted(state, bottleId));
  return {
    bottle,
    name: bottle?.name ?? bottleNameSnapshot,
    deletedMark: isDeleted && 'deleted bottle',
  };
}
