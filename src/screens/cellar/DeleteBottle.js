import { useDispatch } from 'react-redux';
import { bottleDeleted } from '../../redux/bottles/kind';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { selectTastingsOfBottle } from '../../redux/tastings/selectors';
import { DeleteButton } from '../shared/DeleteButton';

/** @param {{bottle: import('../../redux/bottles/kind').Bottle, onDeleted: () => void}} props */
export function DeleteBottle({ bottle, onDeleted }) {
  const dispatch = useDispatch();
  const count = useAppSelector((state) => selectTastingsOfBottle(state, bottle.id).length);
  const tastings = plural(count, 'tasting');

  /** @type {(label: string, keepTastings: boolean) => {label: string, onPress: () => void}} */
  const answer = (label, keepTastings) => ({
    label,
    onPress() {
      onDeleted();
      dispatch(bottleDeleted({ bottle, keepTastings }));
    },
  });
  return (
    <DeleteButton
      label="Delete bottle"
      question={`Delete ${bottle.name}?`}
      message={`${count ? `It has ${tastings}. ` : ''}This can’t be undone.`}
      answers={
        count
          ? [answer(`Delete, keep ${tastings}`, true), answer(`Delete with ${tastings}`, false)]
          : [answer('Delete', true)]
      }
    />
  );
}
