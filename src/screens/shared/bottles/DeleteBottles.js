import { listWords, plural } from '../../../redux/common/text';
import { isPriced } from '../../../redux/features/cellar/cost';
import { countInWords } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/journal/visible';
import { bottleNoun, bottlesDeleted } from '../../../redux/records/kinds/bottles';
import { selectRatingsByBottle } from '../../../redux/records/selectors/tastings';
import { DeleteButton } from '../DeleteButton';
import { useSave } from '../useSave';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * "2 tastings and 1 pairing", or nothing.
 * @param {string[]} ids
 */
function useLinkedInWords(ids) {
  const ratings = useAppSelector(selectRatingsByBottle);
  const allPairings = useAppSelector((state) => selectJournal(state).pairings);
  const wanted = new Set(/** @type {(string | null)[]} */ (ids));
  const tastings = ids.reduce((sum, id) => sum + (ratings.get(id)?.count ?? 0), 0);
  const pairings = allPairings.filter(({ bottleId }) => wanted.has(bottleId)).length;
  return listWords([
    ...(tastings ? [plural(tastings, 'tasting')] : []),
    ...(pairings ? [plural(pairings, 'pairing')] : []),
  ]);
}

/**
 * Deletes one bottle or many, after asking what becomes of their tastings and pairings.
 * @param {{bottles: Bottle[], label?: string, onDeleted?: () => void}} props
 */
export function DeleteBottles({ bottles, label = `Delete ${bottleNoun(bottles[0])}`, onDeleted }) {
  const save = useSave();
  const ids = bottles.map(({ id }) => id);
  const linked = useLinkedInWords(ids);
  const many = bottles.length > 1;
  const what = bottles.length === 1 ? bottles[0].name : countInWords(bottles);
  const ratings = useAppSelector(selectRatingsByBottle);
  const paid = bottles.filter((bottle) => isPriced(bottle) && bottle.price > 0);
  const price = many ? 'Their prices' : 'Its price';
  const losses = [
    linked && `${many ? 'They have' : 'It has'} ${linked}.`,
    paid.some(({ id }) => ratings.has(id))
      ? `${price} will count in what you have spent only if you keep the tastings.`
      : paid.length > 0 && `${price} will no longer count in what you have spent.`,
  ];

  /** @type {(label: string, withLinked: boolean) => {label: string, onPress: () => void}} */
  const answer = (label, withLinked) => ({
    label,
    onPress() {
      onDeleted?.();
      void save(bottlesDeleted(ids, { withLinked }), `Deleted ${what}`, { undo: true });
    },
  });
  return (
    <DeleteButton
      label={label}
      disabled={bottles.length === 0}
      many={many}
      question={`Delete ${what}?`}
      message={losses.filter(Boolean).join(' ')}
      answers={
        linked
          ? [answer(`Delete, keep ${linked}`, false), answer(`Delete with ${linked}`, true)]
          : [answer('Delete', false)]
      }
    />
  );
}
