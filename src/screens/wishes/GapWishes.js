import { Button } from '../../components/Button';
import { HeartIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { newId } from '../../redux/common/collections';
import { selectWishes } from '../../redux/features/wishes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { wishAdded } from '../../redux/records/kinds/wishes';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useSave } from '../shared/useSave';

/** @import { Wish } from '../../redux/records/kinds/wishes' */

const MOST_SHOWN = 3;

/**
 * The wishes that would close a planner's gap, or else the offer to add one.
 * @param {object} props
 * @param {(wish: Wish) => boolean} props.closes
 * @param {(Pick<Wish, 'name'> & Partial<Wish>) | null} props.suggestion
 */
export function GapWishes({ closes, suggestion }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const closing = useAppSelector(selectWishes).filter(closes).slice(0, MOST_SHOWN);

  if (closing.length === 0) {
    const add = () =>
      save(wishAdded({ ...suggestion, id: newId() }), 'Added to your wishlist', { undo: true });
    return (
      suggestion && (
        <Button
          label={`Add to wishlist: ${suggestion.name}`}
          variant="secondary"
          icon={HeartIcon}
          onPress={add}
        />
      )
    );
  }
  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted">
        On your wishlist
      </Text>
      {closing.map(({ id, name }) => (
        <Row key={id} spread>
          <Text>{name}</Text>
          <Button
            label="Got it"
            about={name}
            variant="secondary"
            onPress={() => navigation.navigate('BottleForm', { wishId: id })}
          />
        </Row>
      ))}
    </Stack>
  );
}
