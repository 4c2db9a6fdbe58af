import { listWords, plural } from '../../../redux/common/text';
import { countInWords } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/journal/visible';
import { bottleNoun, bottlesDeleted } from '../../../redux/records/kinds/bottles';
import { selectTastings } from '../../../redux/records/selectors/tastings';
import { DeleteButton } from '../DeleteButton';
import { useSave } from '../useSave';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * "2 tastings and 1 pairing", or nothing.
 * @param {string[]} ids
 */
function useLinkedInWords(ids) {
  const tasting = useAppSelector(selectTastings);
  const pairing = useAppSelector((state) => selectJournal(state).pairings);
  const wanted = new Set(/** @type {(string | null)[]} */ (ids));
  return listWords(
    Object.entries({ tasting, pairing }).flatMap(([noun, records]) => {
      const { length } = records.filter(({ bottleId }) => wanted.has(bottleId));
      return length ? plural(length, noun) : [];
    }),
  );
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
      message={linked && `${many ? 'They have' : 'It has'} ${linked}.`}
      answers={
        linked
          ? [answer(`Delete, keep ${linked}`, false), answer(`Delete with ${linked}`, true)]
          : [answer('Delete', false)]
      }
    />
  );
}
