import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { List } from '../../../components/frames/List';
import { TabTitle } from '../../../components/frames/Screen';
import { ArrowUpDownIcon, WandSparklesIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { plural } from '../../../redux/common/text';
import { selectCellarSort } from '../../../redux/features/cellar/sorting';
import { useAppSelector } from '../../../redux/hooks';
import { CELLAR_SORTS, settingsChanged } from '../../../redux/records/journal/settings';
import { lacksDetails } from '../../../redux/records/kinds/bottles';
import { BottleRow } from '../../shared/bottles/BottleRow';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { WishRow } from '../../wishes/WishRow';
import { CellarFilters } from './CellarFilters';
import { AddBottleButton } from './EmptyCellar';
import { NO_FILTER } from './useCellarList';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Item, useCellarList } from './useCellarList' */

const TITLES = {
  name: 'Name',
  rating: 'Rating',
  level: 'Level',
  abv: 'ABV',
  age: 'Age',
  lastTasted: 'Last tasted',
  added: 'Added',
};
const SORTS = CELLAR_SORTS.map((value) => ({ value, title: TITLES[value] }));

/**
 * The title, with the list's two controls beside it to keep the header short.
 * @param {{count: string, onFillIn?: () => void}} props
 */
function CellarTitle({ count, onFillIn }) {
  const dispatch = useDispatch();
  const sort = useAppSelector(selectCellarSort);
  return (
    <View>
      <Row wrap spread gap="xs" style={styles.line}>
        <TabTitle title="Cellar" />
        <Row gap="xs">
          {onFillIn && (
            <IconButton label="Fill in details" icon={WandSparklesIcon} onPress={onFillIn} />
          )}
          <Select
            neutral
            label="Sort"
            icon={ArrowUpDownIcon}
            options={SORTS}
            value={sort}
            onChange={(cellarSort) => dispatch(settingsChanged({ cellarSort }))}
          />
        </Row>
      </Row>
      {/* On a line of its own, so that a longer count never moves the search while it is typed in. */}
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}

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
              variant="secondary"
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
                variant="quiet"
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

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
});
