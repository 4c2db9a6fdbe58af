import { useCallback, useMemo } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { Text } from '../../../components/Text';
import { plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { BottleRow } from '../../shared/bottles/BottleRow';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * The bottles behind a figure, in the order given.
 * @param {import('../../../navigation/routes').ScreenProps<'BottleList'>} props
 */
export function BottleListScreen({ navigation, route }) {
  const { title, ids } = route.params;
  const byId = useAppSelector(selectBottlesById);
  const bottles = useMemo(() => ids.flatMap((id) => byId.get(id) ?? []), [byId, ids]);
  const open = useCallback(
    (/** @type {Bottle} */ { id }) => navigation.push('Bottle', { id }),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={open} star />,
    [open],
  );
  return (
    <Screen title={title} onBack={navigation.goBack} scroll={bottles.length === 0}>
      {bottles.length === 0 ? (
        <EmptyState title="No bottles here">
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <List
          dense
          items={bottles}
          render={render}
          header={<Text tone="muted">{plural(bottles.length, 'bottle')}</Text>}
        />
      )}
    </Screen>
  );
}
