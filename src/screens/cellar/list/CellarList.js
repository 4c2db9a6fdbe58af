import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/forms/Field';
import { List } from '../../../components/frames/List';
import { WandSparklesIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { plural } from '../../../redux/common/text';
import { countInWords } from '../../../redux/features/cellar/labels';
import { mayBeName } from '../../../redux/features/lookup/nearMatches';
import { lacksDetails } from '../../../redux/records/kinds/bottles';
import { HaveIHadThis } from '../../lookup/HaveIHadThis';
import { BottleRow } from '../../shared/bottles/BottleRow';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { WishRow } from '../../wishes/WishRow';
import { CellarFilters } from './CellarFilters';
import { CellarTitle, SelectionTitle } from './CellarTitle';
import { AddBottleButton, EmptyCellar } from './EmptyCellar';
import { isNarrowed, NO_FILTER } from './useCellarList';
import { useSortedRows } from './useSortedRows';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { CellarListState, Item } from './useCellarList' */

/**
 * What stands under the rows: the answer to a search, or else what to do next.
 * @param {object} props
 * @param {CellarListState} props.list
 * @param {boolean} props.isBare There is nothing to list, and no search.
 * @param {number} props.lacking How many of the rows to offer details for.
 * @param {() => void} props.onFillIn
 */
function Footer({ list, isBare, lacking, onFillIn }) {
  const { tried, items, filter, setFilter, selection } = list;
  if (isBare) {
    const showTried = () => setFilter({ ...NO_FILTER, tried: true });
    return <EmptyCellar tried={tried.length} onShowTried={showTried} />;
  }
  if (filter.query.trim() && !isNarrowed(filter) && !selection.ids) {
    return <HaveIHadThis query={filter.query} rows={items} />;
  }
  if (items.length === 0) {
    return (
      <EmptyState title={filter.tried ? 'No dram matches' : 'No bottle matches'}>
        <Button label="Show all bottles" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );
  }
  if (lacking === 0 || selection.ids) return null;
  return (
    <>
      <Text variant="small" tone="muted" center>
        {`Details are missing for ${plural(lacking, filter.tried ? 'dram' : 'bottle')}.`}
      </Text>
      <Button label="Fill in details" variant="quiet" icon={WandSparklesIcon} onPress={onFillIn} />
    </>
  );
}

/** @param {{list: CellarListState, onOpen: (bottle: Bottle) => void}} props */
export function CellarList({ list, onOpen }) {
  const { cellar, tried, items, found, filter, setFilter, revealId, selection } = list;
  const { ids: ticked, toggle } = selection;
  const navigation = useAppNavigation();
  const { sort, sectionOf, figureOf } = useSortedRows(list);
  const bottles = filter.tried ? tried : cellar;
  const lacking = bottles.filter(lacksDetails);
  const fillIn = () => navigation.navigate('FillInDetails', { ids: lacking.map(({ id }) => id) });
  const detailId = ticked ? undefined : list.detail?.id;

  const render = (/** @type {Item} */ item) =>
    'owned' in item ? (
      <BottleRow
        bottle={item}
        onPress={ticked ? toggle : onOpen}
        onLongPress={item.owned ? toggle : undefined}
        star
        figure={figureOf(item)}
        selected={item.id === detailId}
        checked={ticked?.has(item.id)}
      />
    ) : (
      <View style={styles.wish}>
        <WishRow wish={item} />
      </View>
    );

  const total = filter.tried ? plural(tried.length, 'dram') : countInWords(cellar);
  const isWhole = found.length === bottles.length;
  const query = filter.query.trim();
  const isBare = bottles.length === 0 && !query;
  const unfound = query && items.length === 0 && mayBeName(query) ? query : undefined;

  return (
    <List
      dense
      items={items}
      render={render}
      sectionOf={sectionOf}
      resetKey={JSON.stringify([filter, sort])}
      revealId={revealId}
      action={!ticked && !isBare && <AddBottleButton name={unfound} />}
      pinned={
        <>
          {ticked ? (
            <SelectionTitle selection={selection} found={found} />
          ) : (
            <CellarTitle
              count={isWhole ? total : `${found.length} of ${total}`}
              onFillIn={lacking.length ? fillIn : undefined}
            />
          )}
          <Row gap="xs">
            <Stack grow>
              <SearchField
                label="Search the cellar"
                value={filter.query}
                onChangeText={(query) => setFilter({ ...filter, query })}
              />
            </Stack>
            {ticked ? (
              <Button label="Cancel" about="selection" variant="quiet" onPress={selection.stop} />
            ) : (
              !filter.tried &&
              cellar.length > 1 && (
                <Button label="Select" variant="quiet" onPress={selection.clear} />
              )
            )}
          </Row>
        </>
      }
      header={
        bottles.length > 0 && (
          <CellarFilters
            filter={filter}
            bottles={bottles}
            hasTried={tried.length > 0 && !ticked}
            onChange={setFilter}
          />
        )
      }
      footer={
        <Footer
          list={list}
          isBare={isBare}
          lacking={isWhole ? lacking.length : 0}
          onFillIn={fillIn}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ wish: { flexGrow: 1, paddingVertical: space.xs } });
