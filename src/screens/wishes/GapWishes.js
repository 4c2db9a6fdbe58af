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

const MOST_SHOWN = 6;

/**
 * The wishes that would close a planner's gap, and the offer to add those that are still missing.
 * @param {NonNullable<ReturnType<typeof import('../../redux/features/planner/remedies').wishesFor>>} props
 */
export function GapWishes({ closes, ideasBeside }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const wishes = useAppSelector(selectWishes);
  const closing = wishes.filter(closes).slice(0, MOST_SHOWN);

  return (
    <Stack gap="sm">
      {closing.length > 0 && (
        <Text variant="label" tone="muted">
          On your wishlist
        </Text>
      )}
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
      {ideasBeside(wishes).map((idea) => (
        <Button
          key={idea.name}
          label={`Add to wishlist: ${idea.name}`}
          variant="secondary"
          icon={HeartIcon}
          onPress={() =>
            save(wishAdded({ ...idea, id: newId() }), 'Added to your wishlist', { undo: true })
          }
        />
      ))}
    </Stack>
  );
}
