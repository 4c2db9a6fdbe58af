import { Button } from '../../components/Button';
import { HeartIcon } from '../../components/icons';
import { newId } from '../../redux/common/collections';
import { wishFor } from '../../redux/features/wishes/form';
import { selectWishes } from '../../redux/features/wishes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { wishAdded } from '../../redux/records/kinds/wishes';
import { findTwin } from '../../redux/whisky/twins';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useSave } from '../shared/useSave';

/**
 * Wishes for a dram or a bottle that is running out, or leads to the wish that is there.
 * @param {{bottle: import('../../redux/records/kinds/bottles').Bottle}} props
 */
export function WantItButton({ bottle }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const wish = useAppSelector((state) => findTwin(selectWishes(state), bottle));
  const want = () =>
    save(wishAdded({ id: newId(), ...wishFor(bottle) }), 'Added to your wishlist', { undo: true });
  return (
    <Button
      label={wish ? 'On your wishlist' : 'Want it'}
      variant={wish ? 'quiet' : 'secondary'}
      icon={HeartIcon}
      onPress={wish ? () => navigation.navigate('WishForm', { id: wish.id }) : want}
    />
  );
}
