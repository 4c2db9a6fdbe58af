import { CheckRow } from '../../../components/forms/CheckRow';
import { plural } from '../../../redux/common/text';
import { selectGuestsOnly } from '../../../redux/features/club/guestsOnly';
import { useAppSelector } from '../../../redux/hooks';
import { selectRatingsByBottle } from '../../../redux/records/selectors/tastings';

/**
 * Says that a new bottle was tried or wished for, and what Save will do about it.
 * @param {ReturnType<typeof import('./useMatches').useMatches>} props
 */
export function MatchNotices({ found, agreed, toggle }) {
  const tastings = useAppSelector(
    (state) => (found.dram && selectRatingsByBottle(state).get(found.dram.id)?.count) ?? 0,
  );
  const isGuestsOnly = useAppSelector(
    (state) => found.dram && selectGuestsOnly(state).has(found.dram.id),
  );
  return (
    <>
      {found.dram && (
        <CheckRow
          label={
            isGuestsOnly
              ? 'Your guests have had this: bring its details and scores along'
              : `You have tried this: bring its ${tastings ? plural(tastings, 'tasting') : 'details'} along`
          }
          checked={Boolean(agreed.dram)}
          onToggle={() => toggle('dram')}
        />
      )}
      {found.wish && (
        <CheckRow
          label="It is on your wishlist: take it off"
          checked={Boolean(agreed.wish)}
          onToggle={() => toggle('wish')}
        />
      )}
    </>
  );
}
