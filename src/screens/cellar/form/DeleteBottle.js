import { listWords, plural } from '../../../redux/common/text';
import { selectPairingsOfBottle } from '../../../redux/features/pairings/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { bottleDeleted, bottleNoun } from '../../../redux/records/kinds/bottles';
import { selectTastingsOfBottle } from '../../../redux/records/selectors/tastings';
import { DeleteButton } from '../../shared/DeleteButton';
import { useSave } from '../../shared/useSave';

/** @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle, onDeleted?: () => void}} props */
export function DeleteBottle({ bottle, onDeleted }) {
  const save = useSave();
  const tastings = useAppSelector((state) => selectTastingsOfBottle(state, bottle.id).length);
  const pairings = useAppSelector((state) => selectPairingsOfBottle(state, bottle.id).length);
  const linked = listWords([
    ...(tastings ? [plural(tastings, 'tasting')] : []),
    ...(pairings ? [plural(pairings, 'pairing')] : []),
  ]);

  /** @type {(label: string, keepTastings: boolean) => {label: string, onPress: () => void}} */
  const answer = (label, keepTastings) => ({
    label,
    onPress() {
      onDeleted?.();
      void save(bottleDeleted({ bottle, keepTastings }), `Deleted ${bottle.name}`, { undo: true });
    },
  });
  return (
    <DeleteButton
      label={`Delete ${bottleNoun(bottle)}`}
      question={`Delete ${bottle.name}?`}
      message={linked && `It has ${linked}.`}
      answers={
        linked
          ? [answer(`Delete, keep ${linked}`, true), answer(`Delete with ${linked}`, false)]
          : [answer('Delete', true)]
      }
    />
  );
}
