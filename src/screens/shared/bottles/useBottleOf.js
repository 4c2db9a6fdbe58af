import { selectNameOf } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottle, selectIsBottleDeleted } from '../../../redux/records/selectors/bottles';

/**
 * The bottle of a tasting, an unfinished note or a pairing, if it is there, and the name to show
 * either way.
 * @param {import('../../../redux/records/kinds/bottleLink').BottleLink} note
 */
export function useBottleOf({ bottleId, bottleNameSnapshot }) {
  const bottle = useAppSelector((state) => selectBottle(state, bottleId));
  const name = useAppSelector((state) =>
    bottle ? selectNameOf(state)(bottle) : bottleNameSnapshot,
  );
  const isDeleted = useAppSelector((state) => selectIsBottleDeleted(state, bottleId));
  return {
    bottle,
    name,
    deletedMark: isDeleted && 'deleted bottle',
  };
}
