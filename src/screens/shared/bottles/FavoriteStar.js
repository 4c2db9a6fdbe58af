import { useDispatch } from 'react-redux';
import { StarIcon } from '../../../components/icons';
import { useColors } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { favoriteToggled } from '../../../redux/records/kinds/bottles';

/** @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle}} props */
export function FavoriteStar({ bottle: { id, name, favorite } }) {
  const dispatch = useDispatch();
  const { accent, outline } = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Favorite: ${name}`}
      aria-checked={favorite}
      onPress={() => dispatch(favoriteToggled(id))}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <StarIcon size={22} color={favorite ? accent : outline} fill={favorite ? accent : 'none'} />
    </Touchable>
  );
}
