import { bottleDeleted } from '../../redux/bottles/kind';
import { listWords, plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { selectPairingsOfBottle } from '../../redux/pairings/selectors';
import { selectTastingsOfBottle } from '../../redux/tastings/selectors';
import { DeleteButton } from '../shared/DeleteButton';
import { useSave } from '../shared/useSave';
import { nounOf } from './nounOf';

/** @param {{bottle: import('../../redux/bottles/kind').Bottle, onDeleted?: () => void}} props */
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
      label={`Delete ${nounOf(bottle)}`}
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
