import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { List } from '../../components/List';
import { EmptyState } from '../../components/EmptyState';
import { Screen, TabTitle } from '../../components/Screen';
import { filterBottles, valuesInUse } from '../../redux/bottles/search';
import { selectBottles } from '../../redux/bottles/selectors';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { BottleRow } from './BottleRow';
import { CellarFilters } from './CellarFilters';
import { useResumeBottleForm } from './form/useResumeBottleForm';

/** @import { Bottle } from '../../redux/bottles/kind' */

/** @type {import('../../redux/bottles/search').CellarFilter} */
const NO_FILTER = { query: '' };

/** @param {import('../../navigation/routes').ScreenProps<'Cellar'>} props */
export function CellarScreen({ navigation }) {
  useResumeBottleForm(navigation);
  const bottles = useAppSelector(selectBottles);
  const [filter, setFilter] = useState(NO_FILTER);
  // A filter would hide the bottle that was just added.
  const [count, setCount] = useState(bottles.length);
  if (bottles.length !== count) {
    setCount(bottles.length);
    if (bottles.length > count) setFilter(NO_FILTER);
  }
  const found = useMemo(() => filterBottles(bottles, filter), [bottles, filter]);
  const regions = useMemo(() => valuesInUse(bottles, 'region'), [bottles]);

  const open = useCallback(
    (/** @type {Bottle} */ { id }) => navigation.navigate('Bottle', { id }),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={open} star />,
    [open],
  );
  const add = (
    <Button label="Add bottle" icon={PlusIcon} onPress={() => navigation.navigate('BottleForm')} />
  );

  if (bottles.length === 0) {
    return (
      <Screen>
        <TabTitle title="Cellar" />
        <EmptyState
          title="Your cellar is empty"
          text="Start with the bottle in your hand. A name and an ABV will do."
        >
          {add}
        </EmptyState>
      </Screen>
    );
  }

  const total = plural(bottles.length, 'bottle');
  return (
    <Screen scroll={false}>
      <List
        items={found}
        render={render}
        action={add}
        header={
          <>
            <TabTitle
              title="Cellar"
              subtitle={found.length < bottles.length ? `${found.length} of ${total}` : total}
            />
            <CellarFilters filter={filter} regions={regions} onChange={setFilter} />
          </>
        }
        footer={
          found.length === 0 && (
            <EmptyState title="No bottle matches">
              <Button
                label="Show all bottles"
                kind="secondary"
                onPress={() => setFilter(NO_FILTER)}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
