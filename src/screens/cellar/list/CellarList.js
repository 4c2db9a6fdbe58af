import { useCallback, useMemo } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/forms/Field';
import { WandSparklesIcon } from '../../../components/icons';
import { List } from '../../../components/List';
import { Text } from '../../../components/Text';
import { lacksDetails } from '../../../redux/bottles/kind';
import { selectCellarSort } from '../../../redux/bottles/sorting';
import { plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { WishRow } from '../../wishes/WishRow';
import { BottleRow } from '../BottleRow';
import { AddBottleButton } from './AddBottleButton';
import { CellarFilters } from './CellarFilters';
import { CellarTitle } from './CellarTitle';
import { NO_FILTER } from './useCellarList';

/** @import { Bottle } from '../../../redux/bottles/kind' */
/** @import { Item, useCellarList } from './useCellarList' */

/** @param {Item} item */
const sectionOf = (item) =>
  'owned' in item ? (item.owned ? null : 'Tried elsewhere') : 'On your wishlist';

/**
 * @param {ReturnType<typeof useCellarList> & {selectedId?: string, onOpen: (bottle: Bottle) => void}} props
 */
export function CellarList({ selectedId, onOpen, ...list }) {
  const { cellar, tried, items, found, filter, setFilter, revealId } = list;
  const navigation = useAppNavigation();
  const sort = useAppSelector(selectCellarSort);
  const bottles = filter.tried ? tried : cellar;
  const lacking = useMemo(() => bottles.filter(lacksDetails), [bottles]);
  const fillIn = () => navigation.navigate('FillInDetails', { ids: lacking.map(({ id }) => id) });

  const render = useCallback(
    (/** @type {Item} */ item) =>
      'owned' in item ? (
        <BottleRow
          bottle={item}
          onPress={onOpen}
          star
          sort={sort}
          selected={item.id === selectedId}
        />
      ) : (
        <WishRow wish={item} />
      ),
    [onOpen, selectedId, sort],
  );

  const total = plural(bottles.length, filter.tried ? 'dram' : 'bottle');
  const isWhole = found === bottles.length;
  return (
    <List
      items={items}
      render={render}
      sectionOf={items.length > found ? sectionOf : undefined}
      resetKey={JSON.stringify([filter, sort])}
      revealId={revealId}
      action={<AddBottleButton />}
      pinned={
        <>
          <CellarTitle
            count={isWhole ? total : `${found} of ${total}`}
            onFillIn={lacking.length ? fillIn : undefined}
          />
          <SearchField
            label="Search the cellar"
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
        </>
      }
      header={
        <CellarFilters
          filter={filter}
          bottles={bottles}
          hasTried={tried.length > 0}
          onChange={setFilter}
        />
      }
      footer={
        items.length === 0 ? (
          <EmptyState title={filter.tried ? 'No dram matches' : 'No bottle matches'}>
            <Button
              label="Show all bottles"
              kind="secondary"
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        ) : (
          isWhole &&
          lacking.length > 0 && (
            <>
              <Text variant="small" tone="muted" center>
                {`Region or peat is unknown for ${lacking.length} of ${total}.`}
              </Text>
              <Button
                label="Fill in details"
                kind="quiet"
                icon={WandSparklesIcon}
                onPress={fillIn}
              />
            </>
          )
        )
      }
    />
  );
}
